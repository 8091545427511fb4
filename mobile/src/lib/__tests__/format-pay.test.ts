import { formatBudget, formatRupees } from '../format-pay';

test.each([
  [999, '₹999'],
  [1000, '₹1,000'],
  [15000, '₹15,000'],
  [120000, '₹1,20,000'],
  [10000000, '₹1,00,00,000'],
])('formatRupees groups %d as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test('formatBudget shows a range with its pay period', () => {
  const job = { budgetMin: 9000, budgetMax: 12000, payPeriod: 'month' };
  expect(formatBudget(job)).toBe('₹9,000 – ₹12,000 a month');
});

test('formatBudget shows equal bounds as one amount', () => {
  expect(formatBudget({ budgetMin: 500, budgetMax: 500, payPeriod: 'visit' })).toBe('₹500 a visit');
});
