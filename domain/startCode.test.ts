import { expect, test } from 'vitest';
import { calculateCheckDigit, calculateRetryTime } from './startCode';

const CODES = Array.from({ length: 10_000 }, (_, number) => String(number).padStart(4, '0'));

function listUndetected(listMistakes) {
  return CODES.flatMap(code =>
    listMistakes([...code])
      .map(digits => digits.join(''))
      .filter(typed => typed !== code && calculateCheckDigit(typed) === calculateCheckDigit(code)),
  );
}

test('the check digit detects every single wrong digit', () => {
  expect(
    listUndetected(digits =>
      digits.flatMap((_, index) => [...'0123456789'].map(digit => digits.with(index, digit))),
    ),
  ).toEqual([]);
});

test('the check digit detects every swap of adjacent digits', () => {
  expect(
    listUndetected(digits =>
      [0, 1, 2].map(index => digits.with(index, digits[index + 1]).with(index + 1, digits[index])),
    ),
  ).toEqual([]);
});

test('a check digit leaves 1,000 candidates', () => {
  expect(CODES.filter(code => calculateCheckDigit(code) === 7)).toHaveLength(1000);
});

test('every fifth failure starts a pause twice as long as the last', () => {
  expect([4, 5, 6, 10].map(failureCount => calculateRetryTime(failureCount, 0))).toEqual([
    null,
    60_000,
    null,
    120_000,
  ]);
});
