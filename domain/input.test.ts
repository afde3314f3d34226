import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  amountSchema,
  costSchema,
  isStandardRegistration,
  kilometresSchema,
  nameSchema,
  phoneSchema,
  registrationSchema,
} from './input';

const findProblem = (schema, text) => v.safeParse(schema, text).issues?.[0].message;

describe('a phone or wallet number', () => {
  test.each([
    '9876543210',
    '09876543210',
    '+91 98765-43210',
    '919876543210',
    '0091 (98765) 43210',
    '+91 098765 43210',
    '९८७६५४३२१०',
    '৯৮৭৬৫৪৩২১০',
    '９８７６５４３２１０',
    '\u202a+91\u00a098765\u201143210\u202c',
  ])('typed as %j is the same number', text => {
    expect(v.parse(phoneSchema, text)).toBe('+919876543210');
  });

  test('that itself starts with 91 keeps those digits', () => {
    expect(v.parse(phoneSchema, '9198765432')).toBe('+919198765432');
  });

  test.each([
    ['987654321', 'phone_length'],
    ['+91 98765432', 'phone_length'],
    ['+1 9876543210', 'phone_length'],
    ['', 'phone_length'],
    ['5876543210', 'phone_first_digit'],
  ])('typed as %j is refused as %s', (text, problem) => {
    expect(findProblem(phoneSchema, text)).toBe(problem);
  });
});

describe('a registration', () => {
  test.each(['DL1ER1234', 'dl 1er 1234', 'DL-1-ER-1234', 'D.L. १ER १२३४'])(
    'typed as %j is the same plate',
    text => {
      expect(v.parse(registrationSchema, text)).toBe('DL1ER1234');
    },
  );

  test.each([
    [' - ', 'registration_empty'],
    ['A'.repeat(21), 'registration_too_long'],
  ])('typed as %j is refused as %s', (text, problem) => {
    expect(findProblem(registrationSchema, text)).toBe(problem);
  });

  test.each([
    ['DL1ER1234', true],
    ['22BH1234AA', true],
    ['NN/2024/77', false],
  ])('%s is standard: %s', (registration, expected) => {
    expect(isStandardRegistration(registration)).toBe(expected);
  });
});

describe('an amount', () => {
  test.each(['1250', '₹1,250', '1250.00', ' Rs. 1,250/- ', '१२५०', '1 250'])(
    'typed as %j is ₹1,250',
    text => {
      expect(v.parse(amountSchema, text)).toBe(125_000);
    },
  );

  test.each([
    ['', 'amount_not_positive'],
    ['0', 'amount_not_positive'],
    ['-5', 'amount_not_positive'],
    ['10.999', 'amount_decimals'],
    ['1e3', 'amount_format'],
    ['12,50', 'amount_format'],
    ['10,00,001', 'amount_too_large'],
  ])('typed as %j is refused as %s', (text, problem) => {
    expect(findProblem(amountSchema, text)).toBe(problem);
  });

  test('left empty is no cost', () => {
    expect(v.parse(costSchema, '')).toBe(0);
  });
});

describe('a name', () => {
  test.each(['Driver', 'टेस्ट चालक', 'র\u200d্যাম'])('%s is kept, without its outer spaces', name => {
    expect(v.parse(nameSchema, `  ${name} `)).toBe(name);
  });

  test.each([
    ['  ', 'name_empty'],
    ['x'.repeat(101), 'name_too_long'],
  ])('typed as %j is refused as %s', (text, problem) => {
    expect(findProblem(nameSchema, text)).toBe(problem);
  });
});

describe('a battery range', () => {
  test.each(['45', '४५', '45 km'])('typed as %j is 45 km', text => {
    expect(v.parse(kilometresSchema, text)).toBe(45);
  });

  test.each(['', '0', '301', 'full'])('typed as %j is refused', text => {
    expect(findProblem(kilometresSchema, text)).toBe('kilometres_range');
  });
});
