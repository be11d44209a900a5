import { tipSettingsSchema } from './tipSchema.js';

function getIssues(fields) {
  const { error } = tipSettingsSchema.safeParse({ currency: 'EUR', ...fields });
  return error.issues.map(({ path, message }) => [path[0], message]);
}

test.each([
  'TR330006100519786457841326',
  'tr33 0006 1005 1978 6457 8413 26',
  'TR33-0006-1005-1978-6457-8413-26',
  ' IBAN: TR33\u00a00006 1005 1978 6457 8413 26\n',
])('the IBAN %j is normalized', (iban) => {
  expect(tipSettingsSchema.parse({ currency: 'TRY', iban }).iban).toBe(
    'TR330006100519786457841326',
  );
});

test('blank and missing fields become null', () => {
  const typedValues = { currency: 'EUR', paymentLink: ' https://example.com/@band ', iban: ' ' };

  expect(tipSettingsSchema.parse(typedValues)).toEqual({
    currency: 'EUR',
    paymentLink: 'https://example.com/@band',
    iban: null,
    accountName: null,
  });
});

test.each([
  'http://example.com/band',
  'javascript:alert(1)',
  'https:example.com',
  'https://bank.example@example.com',
  'https://xn--a.example',
  'example.com/band',
])('the payment link %s is refused', (paymentLink) => {
  expect(getIssues({ paymentLink })).toEqual([['paymentLink', 'invalidPaymentLink']]);
});

test('an IBAN with a wrong check digit is refused', () => {
  expect(getIssues({ iban: 'DE88370400440532013000' })).toEqual([['iban', 'invalidIban']]);
});

test('a currency outside the list is refused', () => {
  const fields = { currency: 'JPY', paymentLink: 'https://example.com' };

  expect(getIssues(fields)).toEqual([['currency', 'invalidCurrency']]);
});

test('settings need a payment link or an IBAN', () => {
  expect(getIssues({ paymentLink: '', iban: '' })).toEqual([
    ['paymentLink', 'paymentMethodRequired'],
  ]);
});
