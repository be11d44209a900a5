import { convertToMajorUnits } from '../../../functions/shared/tipSchema';

/** Returns the paid `tips` summed per currency, as `{ currency, amountMinor }`. */
export function sumPaidTips(tips) {
  const totalsByCurrency = new Map();
  for (const { currency, amountMinor } of tips.filter((tip) => tip.status === 'paid')) {
    totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + amountMinor);
  }
  return [...totalsByCurrency].map(([currency, amountMinor]) => ({ currency, amountMinor }));
}

/**
 * Tips are whole amounts, so the result has no decimals.
 *
 * @example formatTipAmount({ amountMinor: 8500, currency: 'EUR' }, 'en') // '€85'
 */
export function formatTipAmount({ amountMinor, currency }, language) {
  return convertToMajorUnits(amountMinor).toLocaleString(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}
