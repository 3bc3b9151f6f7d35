import type { TFunction } from 'i18next';
import { formatWithMask } from 'react-native-mask-input';
import {
  evaluateAmount,
  hasOperator,
  type AmountError,
  type AmountExpression,
} from '../../domain/amountExpression';
import { MAX_AMOUNT_MINOR, toDecimalString } from '../../domain/money';
import type { EntryType } from '../../domain/types';
import {
  MINUS_SIGN,
  type NumberFormatter,
} from '../../locales/numberFormatter';

interface MaskedAmount {
  mask: (string | RegExp)[];
  /** The digits, then the literals after them, which a mask does not append. */
  value: string;
  /** `value` with `mask` applied, such as "−$1,234.5". */
  text: string;
}

const SIGNS: Record<EntryType, string> = { expense: MINUS_SIGN, income: '+' };

/**
 * Masks the number being typed, or the result of a calculation. The mask comes
 * from a formatted number of equal length, so it has the locale's grouping.
 */
export function getMaskedAmount(
  formatter: NumberFormatter,
  expression: AmountExpression,
  currency: string,
  type?: EntryType,
): MaskedAmount {
  const { amountMinor } = evaluateAmount(expression, currency);
  const decimalText = hasOperator(expression)
    ? toDecimalString(amountMinor, currency)
    : expression.text || '0';
  const [integerPart, fractionPart = ''] = decimalText.split('.');
  const template = formatter.formatMajorUnits(
    10 ** (integerPart.length - 1),
    currency,
    fractionPart.length,
  );
  const suffixIndex = template.search(/\D*$/);
  const sign = type && amountMinor > 0 ? SIGNS[type] : '';
  const suffix =
    (decimalText.endsWith('.') ? formatter.decimalSeparator : '') +
    template.slice(suffixIndex);
  const mask = (sign + template.slice(0, suffixIndex) + suffix)
    .split('')
    .map(character => (/\d/.test(character) ? /\d/ : character));
  const value = integerPart + fractionPart + suffix;
  return { mask, value, text: formatWithMask({ text: value, mask }).masked };
}

/** Returns "37 ÷ 2 + 6 =", or null when `expression` is a single number. */
export function formatCalculation(
  formatter: NumberFormatter,
  expression: AmountExpression,
): string | null {
  if (!hasOperator(expression)) {
    return null;
  }
  const text = expression.text
    .replace(/[^\d.]/g, ' $& ')
    .replaceAll('.', formatter.decimalSeparator);
  return text.endsWith(' ') ? text.trimEnd() : `${text} =`;
}

export function getAmountErrorMessage(
  t: TFunction,
  formatter: NumberFormatter,
  error: AmountError,
  currency: string,
): string {
  return t(`editor.amountErrors.${error}`, {
    maxAmount: formatter.formatAmount(MAX_AMOUNT_MINOR, currency),
  });
}
