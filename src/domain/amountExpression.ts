import { getFractionDigits } from './currencies';
import { MAX_AMOUNT_MINOR, toDecimalString } from './money';
import {
  addRationals,
  divideRationals,
  multiplyRationals,
  parseRational,
  roundRational,
  type Rational,
} from './rational';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Operator = '+' | '−' | '×' | '÷';
export type AmountKey = Digit | Operator | '00' | '.' | 'backspace' | 'clear';

export interface AmountExpression {
  /** Decimal numbers with "." as the separator, and operators: `37÷2+6.5`. */
  text: string;
  /** True for a stored amount, which the next digit replaces. */
  isPrefilled: boolean;
}

export type AmountError = 'notPositive' | 'tooLarge' | 'divisionByZero';

interface AmountResult {
  /** Zero when `error` is set. */
  amountMinor: number;
  error: AmountError | null;
}

export const EMPTY_EXPRESSION: AmountExpression = {
  text: '',
  isPrefilled: false,
};

const OPERATOR_PATTERN = /[+−×÷]/;
const TRAILING_OPERATOR_PATTERN = /[+−×÷]$/;
const MAX_EXPRESSION_LENGTH = 200;
const MAX_AMOUNT_DIGITS = String(MAX_AMOUNT_MINOR).length;
/** A tax or exchange rate needs more fraction digits than an amount. */
const MAX_FACTOR_FRACTION_DIGITS = 6;

export function createAmountExpression(
  amountMinor: number,
  currency: string,
): AmountExpression {
  return { text: toDecimalString(amountMinor, currency), isPrefilled: true };
}

export function hasOperator(expression: AmountExpression): boolean {
  return OPERATOR_PATTERN.test(expression.text);
}

/** Ignores a `key` that would make the expression malformed or too long. */
export function applyAmountKey(
  expression: AmountExpression,
  key: AmountKey,
  currency: string,
): AmountExpression {
  const text = getTextAfterKey(expression, key, getFractionDigits(currency));
  return text.length > MAX_EXPRESSION_LENGTH
    ? expression
    : { text, isPrefilled: false };
}

function getTextAfterKey(
  { text, isPrefilled }: AmountExpression,
  key: AmountKey,
  fractionDigits: number,
): string {
  if (key === 'clear') {
    return '';
  }
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  if (OPERATOR_PATTERN.test(key)) {
    return text === '' ? '' : text.replace(/\D$/, '') + key;
  }
  return Array.from(key).reduce(
    (result, character) => extendOperand(result, character, fractionDigits),
    isPrefilled ? '' : text,
  );
}

function extendOperand(
  text: string,
  character: string,
  fractionDigits: number,
): string {
  const operandIndex = text.search(/[\d.]*$/);
  const precedingText = text.slice(0, operandIndex);
  const operand = text.slice(operandIndex);
  const [integerPart, fractionPart] = operand.split('.');

  if (fractionPart !== undefined) {
    const maxLength = /[×÷]$/.test(precedingText)
      ? MAX_FACTOR_FRACTION_DIGITS
      : fractionDigits;
    const isAccepted = character !== '.' && fractionPart.length < maxLength;
    return isAccepted ? text + character : text;
  }
  if (character === '.') {
    return `${precedingText}${integerPart || '0'}.`;
  }
  if (integerPart === '0') {
    return precedingText + character;
  }
  return integerPart.length < MAX_AMOUNT_DIGITS - fractionDigits
    ? text + character
    : text;
}

/**
 * Evaluates × and ÷ before + and −, ignoring a trailing operator. Only the
 * final result is rounded, half up, to the minor unit of `currency`.
 */
export function evaluateAmount(
  expression: AmountExpression,
  currency: string,
): AmountResult {
  const total = expression.text
    .replace(TRAILING_OPERATOR_PATTERN, '')
    .replaceAll('−', '+-')
    .split('+')
    .map(evaluateProduct)
    .reduce(addRationals);
  if (total.denominator === 0n) {
    return { amountMinor: 0, error: 'divisionByZero' };
  }
  const amountMinor = roundRational(total, getFractionDigits(currency));
  if (amountMinor <= 0n) {
    return { amountMinor: 0, error: 'notPositive' };
  }
  if (amountMinor > BigInt(MAX_AMOUNT_MINOR)) {
    return { amountMinor: 0, error: 'tooLarge' };
  }
  return { amountMinor: Number(amountMinor), error: null };
}

function evaluateProduct(text: string): Rational {
  return text
    .split('×')
    .map(factor => factor.split('÷').map(parseRational).reduce(divideRationals))
    .reduce(multiplyRationals);
}
