import type { DecimalSeparator } from '../types';
import { listCurrencyCodes } from '../vocabulary/currencySymbols';

/** An unsigned number whose value is `digits` / 10 ** `scale`. */
export interface Decimal {
  digits: string;
  scale: number;
}

export interface AmountCell {
  text: string;
  sign: 'negative' | 'positive' | 'unsigned';
  /** The currency code or symbol beside the number, or an empty string. */
  currencyMark: string;
  /** A number that is valid with only one separator has it in both fields. */
  readings: Record<DecimalSeparator, Decimal>;
  /** The only separator with which the number is valid, if there is one. */
  impliedSeparator: DecimalSeparator | null;
}

const MAX_AMOUNT_LENGTH = 64;

/** From this exponent, a spreadsheet saves only the first digits. */
const LOSSY_EXPONENT = 11;

/** Captures the prefix, the number, its exponent and the suffix. */
const AMOUNT_PATTERN =
  /^((?:[a-z]\.|[^\d.,])*)([.,]?\d(?:[\d.,'’ ]*\d)?)(?:e([+-]?\d\d?))?(?:[.,][-–]{0,2})?(\D*)$/i;

/** Capture the integer and fraction. Groups of two are Indian grouping. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};

/** DR and CR are debit and credit; S and H are the German Soll and Haben. */
const NEGATIVE_PATTERN = /[-−–]|\((.*)\)|\s(?:dr|s)$/i;
const POSITIVE_PATTERN = /\+|\s(?:cr|h)$/i;

/** Returns null when `cell` holds anything but a number, sign and currency. */
export function parseAmountCell(cell: string): AmountCell | null {
  const text = cell.trim();
  const match =
    text.length <= MAX_AMOUNT_LENGTH &&
    AMOUNT_PATTERN.exec(text.normalize('NFKC'));
  if (!match) {
    return null;
  }
  const [, prefix, number, exponent = '0', suffix] = match;
  const point = parseDecimal(number, Number(exponent), 'point');
  const comma = parseDecimal(number, Number(exponent), 'comma');
  const decimal = point ?? comma;
  const affixes = parseAffixes(`${prefix} ${suffix}`);
  if (!decimal || !affixes) {
    return null;
  }
  const validSeparator = point ? 'point' : 'comma';
  return {
    text,
    sign: affixes.sign,
    currencyMark: affixes.currencyMark,
    readings: { point: decimal, comma: comma ?? decimal },
    impliedSeparator: point && comma ? null : validSeparator,
  };
}

/** True for a number such as "1,750", whose value depends on the separator. */
export function isAmbiguousAmount({ readings }: AmountCell): boolean {
  return readings.point.scale !== readings.comma.scale;
}

export function isZeroAmount({ readings }: AmountCell): boolean {
  return Number(readings.point.digits) === 0;
}

/** Rounds half up, using only the digits and never a fractional number. */
export function toMinorUnits(
  { digits, scale }: Decimal,
  fractionDigits: number,
): { amountMinor: number; isRounded: boolean } {
  const excessCount = scale - fractionDigits;
  if (excessCount <= 0) {
    const amountMinor = Number(digits + '0'.repeat(-excessCount));
    return { amountMinor, isRounded: false };
  }
  const paddedDigits = digits.padStart(excessCount + 1, '0');
  const excessDigits = paddedDigits.slice(-excessCount);
  const carry = excessDigits[0] >= '5' ? 1 : 0;
  return {
    amountMinor: Number(paddedDigits.slice(0, -excessCount)) + carry,
    isRounded: Number(excessDigits) !== 0,
  };
}

function parseDecimal(
  number: string,
  exponent: number,
  separator: DecimalSeparator,
): Decimal | null {
  const match = NUMBER_PATTERNS[separator].exec(number);
  if (!match || exponent >= LOSSY_EXPONENT) {
    return null;
  }
  const fraction = match[2] ?? '';
  return {
    digits: match[1].replace(/\D/g, '') + fraction,
    scale: fraction.length - exponent,
  };
}

function parseAffixes(
  affixes: string,
): Pick<AmountCell, 'sign' | 'currencyMark'> | null {
  let sign: AmountCell['sign'] = 'unsigned';
  let remainder = affixes;
  if (NEGATIVE_PATTERN.test(affixes)) {
    sign = 'negative';
    remainder = affixes.replace(NEGATIVE_PATTERN, '$1');
  } else if (POSITIVE_PATTERN.test(affixes)) {
    sign = 'positive';
    remainder = affixes.replace(POSITIVE_PATTERN, '');
  }
  // Some exporters escape a leading sign with an apostrophe.
  const currencyMark = remainder.replace("'", '').trim();
  return currencyMark === '' || listCurrencyCodes(currencyMark).length > 0
    ? { sign, currencyMark }
    : null;
}
