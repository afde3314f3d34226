import * as v from 'valibot';
import { convertToPaise } from './money';

/** Validation messages are these keys, which the app translates. */
export type InputProblem =
  | 'phone_length'
  | 'phone_first_digit'
  | 'name_empty'
  | 'name_too_long'
  | 'registration_empty'
  | 'registration_too_long'
  | 'amount_format'
  | 'amount_decimals'
  | 'amount_not_positive'
  | 'amount_too_large'
  | 'kilometres_range'
  | 'note_too_long'
  | 'photo_missing'
  | 'photo_invalid';

export const SIGN_IN_CODE_LENGTH = 6;
export const START_CODE_LENGTH = 4;
export const MAX_AMOUNT_PAISE = 100_000_000;
const MAX_NAME_LENGTH = 100;
const MAX_REGISTRATION_LENGTH = 20;
const MAX_NOTE_LENGTH = 500;
const MAX_RANGE_KM = 300;
/** 750 kB once decoded, which fits in one Firestore document. */
const MAX_PHOTO_BASE64_LENGTH = 1_000_000;

/** The code point of zero in the Arabic, Persian and nine Indic scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];
/** Direction marks and zero-width spaces arrive with pasted text. Joiners stay: Indic spelling needs them. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATORS = /[\s.()\u2010-\u2015-]/g;

function requireThat<T>(isValid: (value: T) => boolean, problem: InputProblem): v.CheckAction<T, string> {
  return v.check(isValid, problem);
}

function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
    .trim();
}

function normalizeDigits(text: string): string {
  return normalizeText(text.normalize('NFKC')).replace(/[\u0660-\u0d6f]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(candidate => codePoint >= candidate && codePoint <= candidate + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

function extractNationalNumber(text: string): string {
  return normalizeDigits(text)
    .replace(SEPARATORS, '')
    .replace(/^\+91/, '')
    .replace(/^(0091|091|91|0)(?=\d{10}$)/, '');
}

/** An Indian mobile or wallet number, as E.164. */
export const phoneSchema = v.pipe(
  v.string(),
  v.transform(extractNationalNumber),
  requireThat(digits => /^\d{10}$/.test(digits), 'phone_length'),
  requireThat(digits => /^[6-9]/.test(digits), 'phone_first_digit'),
  v.transform(digits => `+91${digits}`),
);

export function formatPhone(phone: string): string {
  return `${phone.slice(0, 3)} ${phone.slice(3, 8)} ${phone.slice(8)}`;
}

export const nameSchema = v.pipe(
  v.string(),
  v.transform(normalizeText),
  requireThat(name => name.length > 0, 'name_empty'),
  requireThat(name => name.length <= MAX_NAME_LENGTH, 'name_too_long'),
);

export const noteSchema = v.pipe(
  v.string(),
  v.transform(normalizeText),
  requireThat(note => note.length <= MAX_NOTE_LENGTH, 'note_too_long'),
);

export const addressSchema = v.pipe(v.string(), v.transform(normalizeText), v.nonEmpty(), v.maxLength(200));

export const registrationSchema = v.pipe(
  v.string(),
  v.transform(text => normalizeDigits(text).replace(SEPARATORS, '').toUpperCase()),
  requireThat(registration => registration.length > 0, 'registration_empty'),
  requireThat(registration => registration.length <= MAX_REGISTRATION_LENGTH, 'registration_too_long'),
);

/** False for municipal and temporary numbers, which are accepted once the driver has checked them. */
export function isStandardRegistration(registration: string): boolean {
  return /^([A-Z]{2}\d{1,2}[A-Z]{0,3}\d{4}|\d{2}BH\d{4}[A-Z]{1,2})$/.test(registration);
}

function extractDecimal(text: string): string {
  const decimal = normalizeDigits(text)
    .replace(/^(₹|rs\.?|inr) ?/i, '')
    .replace(/ ?(\/-|₹|rs\.?)$/i, '');
  // A comma anywhere else, as in 12,50, is ambiguous: it stays, and the format check refuses it.
  const isGrouped = /^-?\d{1,3}([, ]\d{2,3})*[, ]\d{3}(\.\d*)?$/.test(decimal);
  return isGrouped ? decimal.replace(/[, ]/g, '') : decimal;
}

/** Rupees as typed, to paise. Empty text means zero. */
export const costSchema = v.pipe(
  v.string(),
  v.transform(extractDecimal),
  requireThat(decimal => /^(-?(\d+\.?\d*|\.\d+))?$/.test(decimal), 'amount_format'),
  requireThat(decimal => !/\.\d{3}/.test(decimal), 'amount_decimals'),
  v.transform(decimal => convertToPaise(Number(decimal))),
  requireThat(paise => paise >= 0, 'amount_not_positive'),
  requireThat(paise => paise <= MAX_AMOUNT_PAISE, 'amount_too_large'),
);

export const amountSchema = v.pipe(
  costSchema,
  requireThat(paise => paise > 0, 'amount_not_positive'),
);

export const kilometresSchema = v.pipe(
  v.string(),
  v.transform(text => normalizeDigits(text).replace(/ ?km$/i, '')),
  requireThat(text => /^\d+(\.\d+)?$/.test(text), 'kilometres_range'),
  v.transform(Number),
  requireThat(kilometres => kilometres >= 1 && kilometres <= MAX_RANGE_KM, 'kilometres_range'),
);

/** A base64 JPEG; `/9j/` encodes the JPEG signature. */
export const photoSchema = v.pipe(
  v.string(),
  requireThat(photo => photo.length > 0, 'photo_missing'),
  requireThat(
    photo => photo.length <= MAX_PHOTO_BASE64_LENGTH && /^\/9j\/[A-Za-z0-9+/]+=*$/.test(photo),
    'photo_invalid',
  ),
);

export function createCodeSchema(length: number): v.GenericSchema<string, string> {
  return v.pipe(v.string(), v.transform(extractDigits), v.length(length));
}
