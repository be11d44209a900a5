import { friendlyFormatIBAN } from 'ibantools';

const DEFAULT_CURRENCY = 'EUR';
const CURRENCIES_BY_REGION = { AU: 'AUD', CA: 'CAD', CH: 'CHF', GB: 'GBP', TR: 'TRY', US: 'USD' };

/** Returns the tip form's text for `tipSettings`. With null, `regionCode` selects the currency. */
export function getTipFormValues(tipSettings, regionCode) {
  return {
    currency: tipSettings?.currency ?? CURRENCIES_BY_REGION[regionCode] ?? DEFAULT_CURRENCY,
    paymentLink: tipSettings?.paymentLink ?? '',
    iban: friendlyFormatIBAN(tipSettings?.iban) ?? '',
    accountName: tipSettings?.accountName ?? '',
  };
}
