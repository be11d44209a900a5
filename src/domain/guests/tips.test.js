import { formatTipAmount, sumPaidTips } from './tips';

function buildTip(overrides) {
  return { amountMinor: 500, currency: 'EUR', status: 'paid', ...overrides };
}

test('sumPaidTips leaves out pending and failed tips', () => {
  const tips = ['paid', 'pending', 'failed', 'paid'].map((status) => buildTip({ status }));
  expect(sumPaidTips(tips)).toEqual([{ currency: 'EUR', amountMinor: 1000 }]);
});

test('sumPaidTips keeps currencies apart', () => {
  const tips = ['EUR', 'TRY', 'EUR'].map((currency) => buildTip({ currency }));
  expect(sumPaidTips(tips)).toEqual([
    { currency: 'EUR', amountMinor: 1000 },
    { currency: 'TRY', amountMinor: 500 },
  ]);
});

test.each([
  ['EUR', 'en', '€1,250'],
  ['TRY', 'tr', '₺1.250'],
])('formatTipAmount writes %s in %s as %s', (currency, language, expectedText) => {
  expect(formatTipAmount({ amountMinor: 125_000, currency }, language)).toBe(expectedText);
});
