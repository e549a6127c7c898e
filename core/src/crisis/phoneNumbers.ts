export interface PhoneNumber {
  /** Digits, after a `+` if the number is international. */
  number: string;
  extension: string | null;
}

/** Spaces, brackets, dots, dashes, and the direction marks around a number copied from Contacts. */
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Arabic-Indic and Persian digits. The last hexadecimal digit of each code point is its value. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The `(0)` of `+44 (0)20 …`, which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /(\+\s*\d{1,3}[\s-]*)\(0\)/;
const NUMBER_PATTERN = /^(?:tel:)?(\+?\d{3,15})(?:(?:,?(?:extension|ext|x)|[,;#]+)(\d{1,6})#?)?$/i;
/** Two numbers that would read as one once their separators are removed. */
const NUMBER_LIST_PATTERNS = [
  // "111, 999". A dialler's pause before an extension has no space after it.
  /[,;]\s+\d|\d\s*\n\s*[\d(]/,
  // "988 911"
  /^((000|11[12]|911|988|999|1737|116 ?123)([\s-]+|$)){2}/,
  // "555-1234 988". Outside North America, a number starts with `+` or 0 and can be grouped so.
  /^(?![+0]).*\b\d{3}[-.]\d{4}\s+\d/,
];
/** A longer number has a country code, or is two numbers. */
const MAX_NATIONAL_DIGIT_COUNT = 12;
const MIN_DIGIT_COUNT_WITH_EXTENSION = 7;

function hasPossibleLength({ number, extension }: PhoneNumber): boolean {
  if (extension !== null && number.length < MIN_DIGIT_COUNT_WITH_EXTENSION) return false;
  if (number.startsWith('+1')) return /^\+1\d{10}$/.test(number);
  return /^(\+|00|011)/.test(number) || number.length <= MAX_NATIONAL_DIGIT_COUNT;
}

/** Returns null unless `text` is a single phone number, with an optional extension. */
export function parsePhoneNumber(text: string): PhoneNumber | null {
  const plainText = text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .trim();
  if (NUMBER_LIST_PATTERNS.some((pattern) => pattern.test(plainText))) return null;

  const compactText = plainText.replace(SEPARATOR_PATTERN, '');
  const [, number, extension = null] = NUMBER_PATTERN.exec(compactText) ?? [];
  return number !== undefined && hasPossibleLength({ number, extension })
    ? { number, extension }
    : null;
}

/** A comma makes the dialler pause before it sends the extension. */
export function buildCallUrl({ number, extension }: PhoneNumber): string {
  return extension === null ? `tel:${number}` : `tel:${number},${extension}`;
}

/** `platform` is React Native's `Platform.OS`. */
export function buildSmsUrl(
  { number }: PhoneNumber,
  body: string | null,
  platform: string,
): string {
  if (body === null) return `sms:${number}`;
  const separator = platform === 'ios' ? '&' : '?';
  return `sms:${number}${separator}body=${encodeURIComponent(body)}`;
}
