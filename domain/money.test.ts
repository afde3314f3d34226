import { expect, test } from 'vitest';
import { convertToPaise, convertToRupees, formatRupees } from './money';

test.each([
  [0, '₹0'],
  [-0, '₹0'],
  [5, '₹0.05'],
  [3960, '₹39.60'],
  [-440, '−₹4.40'],
  [125_000, '₹1,250'],
  [123_456_789, '₹12,34,567.89'],
])('%i paise is shown as %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

test('every amount up to ₹10,000 survives being stored in rupees', () => {
  const amounts = Array.from({ length: 1_000_000 }, (_, paise) => paise);
  expect(amounts.filter(paise => convertToPaise(convertToRupees(paise)) !== paise)).toEqual([]);
});
