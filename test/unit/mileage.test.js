import { mileageFor } from '@muster/domain/requests/expenses';

test.each([
  [2300, 0.45, 'EUR', 1.04],
  [10_700, 0.45, 'EUR', 4.82],
  [10_749, 15, 'JPY', 161],
])('%d m at %d %s a kilometre are %d', (distanceM, mileageRate, currency, amount) => {
  const company = { currency, expenseRules: { mileageRate } };
  expect(mileageFor({ distanceM }, company).amount).toBe(amount);
});
