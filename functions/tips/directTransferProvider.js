import { friendlyFormatIBAN } from 'ibantools';

const REFERENCE_ID_LENGTH = 6;

/**
 * Sends the guest to the band's own payment link or IBAN. Nothing reports the result, so an admin
 * finds the reference on the band's statement and records it.
 */
export const directTransferProvider = {
  async createPayment({ tipId, tipSettings }) {
    const reference = `TUTTI-${tipId.slice(0, REFERENCE_ID_LENGTH).toUpperCase()}`;
    const { paymentLink, iban, accountName } = tipSettings;
    return {
      providerRef: reference,
      paymentAction: { reference, paymentLink, iban: friendlyFormatIBAN(iban), accountName },
    };
  },
};
