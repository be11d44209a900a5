import { getTipFormValues } from './tipFormValues';

test.each([
  ['TR', 'TRY'],
  ['GB', 'GBP'],
  ['DE', 'EUR'],
  [null, 'EUR'],
])('a new tip form in the region %s starts in %s', (regionCode, expectedCurrency) => {
  expect(getTipFormValues(null, regionCode).currency).toBe(expectedCurrency);
});

test('stored tip settings become text, with the IBAN in groups of four', () => {
  const tipSettings = {
    currency: 'GBP',
    paymentLink: null,
    iban: 'GB82WEST12345698765432',
    accountName: null,
  };
  expect(getTipFormValues(tipSettings, 'TR')).toEqual({
    currency: 'GBP',
    paymentLink: '',
    iban: 'GB82 WEST 1234 5698 7654 32',
    accountName: '',
  });
});
