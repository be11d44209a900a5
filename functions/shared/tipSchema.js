import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';

/** ISO 4217 codes. Each has two decimal places, which MINOR_UNITS_PER_MAJOR_UNIT relies on. */
export const TIP_CURRENCIES = ['TRY', 'EUR', 'USD', 'GBP', 'CHF', 'CAD', 'AUD'];
const MINOR_UNITS_PER_MAJOR_UNIT = 100;

const MAX_PAYMENT_LINK_LENGTH = 500;
/** The longest beneficiary name that a SEPA transfer carries. */
export const MAX_ACCOUNT_NAME_LENGTH = 70;

/** Returns a schema that maps missing or blank text to null and checks the rest with `schema`. */
function allowBlankText(schema) {
  return z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

// The pattern excludes user info, which lets a link show one host and open another.
const paymentLinkSchema = z
  .string()
  .max(MAX_PAYMENT_LINK_LENGTH, 'invalidPaymentLink')
  .regex(/^https:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]+(:\d{1,4})?([/?#]\S*)?$/i, 'invalidPaymentLink')
  .pipe(z.url('invalidPaymentLink'));

const ibanSchema = z
  .string()
  .overwrite((text) => electronicFormatIBAN(text.replace(/^iban:?|\s/gi, '')))
  .refine((iban) => isValidIBAN(iban), 'invalidIban');

/**
 * Band.tipSettings, from values as an admin types them. Each issue's message is a reason for the
 * app to translate.
 */
export const tipSettingsSchema = z
  .object({
    currency: z.enum(TIP_CURRENCIES, 'invalidCurrency'),
    paymentLink: allowBlankText(paymentLinkSchema),
    iban: allowBlankText(ibanSchema),
    accountName: allowBlankText(z.string().max(MAX_ACCOUNT_NAME_LENGTH, 'accountNameTooLong')),
  })
  .refine(({ paymentLink, iban }) => paymentLink !== null || iban !== null, {
    path: ['paymentLink'],
    error: 'paymentMethodRequired',
  });

/** @example convertToMinorUnits(5) // 500 */
export function convertToMinorUnits(amount) {
  return amount * MINOR_UNITS_PER_MAJOR_UNIT;
}

/** @example convertToMajorUnits(500) // 5 */
export function convertToMajorUnits(amountMinor) {
  return amountMinor / MINOR_UNITS_PER_MAJOR_UNIT;
}
