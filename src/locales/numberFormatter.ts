import { getFractionDigits } from '../domain/currencies';
import { isDisplayableAmount, toMajorUnits } from '../domain/money';
import type { Language } from './i18n';

export const MINUS_SIGN = '\u2212';

export interface NumberFormatter {
  decimalSeparator: string;
  /** "$12.50", or "−$12.50" when `amountMinor` is negative. */
  formatAmount(amountMinor: number, currency: string): string;
  /** Like `formatAmount`, with "+" on a positive amount. Zero has no sign. */
  formatSignedAmount(amountMinor: number, currency: string): string;
  /** Formats a non-negative amount in major units, such as "$1,234.5". */
  formatMajorUnits(
    value: number,
    currency: string,
    fractionDigits: number,
  ): string;
  /** Unsigned whole units with no symbol, abbreviated from 10,000: "12K". */
  formatCompactAmount(amountMinor: number, currency: string): string;
  formatNumber(value: number, fractionDigits?: number): string;
  formatPercent(ratio: number, fractionDigits?: number): string;
  /** "+8%", "−6%" or "0%". */
  formatSignedPercent(ratio: number): string;
  getCurrencySymbol(currency: string): string;
}

const COMPACT_THRESHOLD = 10_000;

/** Largest unit first. Hermes ignores `notation: 'compact'` on iOS. */
const COMPACT_UNITS: Record<Language, [divisor: number, suffix: string][]> = {
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
  de: [
    [1e12, 'Bio'],
    [1e9, 'Mrd'],
    [1e6, 'Mio'],
    [1e3, 'k'],
  ],
  ko: [
    [1e12, '조'],
    [1e8, '억'],
    [1e4, '만'],
  ],
};

function getSignPrefix(value: number): string {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : MINUS_SIGN;
}

/**
 * Returns a locale with Latin digits, to match the keypad. Hermes on iOS ignores
 * the `nu` extension, so a locale with other digits falls back to `language`.
 */
function selectNumberLocale(languageTag: string, language: Language): string {
  const latinTag = `${languageTag}-u-nu-latn`;
  return new Intl.NumberFormat(latinTag).format(1) === '1'
    ? latinTag
    : language;
}

export function createNumberFormatter(
  languageTag: string,
  language: Language,
  tooLargeText: string,
): NumberFormatter {
  const numberLocale = selectNumberLocale(languageTag, language);
  const formatCache = new Map<string, Intl.NumberFormat>();

  function formatValue(
    value: number,
    fractionDigits: number,
    options: Intl.NumberFormatOptions = {},
  ): string {
    const cacheKey = `${options.style} ${options.currency} ${fractionDigits}`;
    let numberFormat = formatCache.get(cacheKey);
    if (!numberFormat) {
      numberFormat = new Intl.NumberFormat(numberLocale, {
        ...options,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
      formatCache.set(cacheKey, numberFormat);
    }
    return numberFormat.format(value);
  }

  function formatMajorUnits(
    value: number,
    currency: string,
    fractionDigits: number,
  ): string {
    return formatValue(value, fractionDigits, { style: 'currency', currency });
  }

  function formatWithPrefix(
    prefix: string,
    amountMinor: number,
    currency: string,
  ): string {
    if (!isDisplayableAmount(amountMinor)) {
      return tooLargeText;
    }
    const value = toMajorUnits(Math.abs(amountMinor), currency);
    return (
      prefix + formatMajorUnits(value, currency, getFractionDigits(currency))
    );
  }

  function formatCompactAmount(amountMinor: number, currency: string): string {
    const value = Math.round(toMajorUnits(Math.abs(amountMinor), currency));
    // Rounding first selects "1M", not "1,000K", for 999,900.
    const roundedValue = Number(value.toPrecision(3));
    const unit = COMPACT_UNITS[language].find(
      ([divisor]) => roundedValue >= divisor,
    );
    if (value < COMPACT_THRESHOLD || !unit) {
      return formatValue(value, 0);
    }
    const [divisor, suffix] = unit;
    const tenths = Math.round((value / divisor) * 10);
    const fractionDigits = tenths < 100 && tenths % 10 !== 0 ? 1 : 0;
    return formatValue(value / divisor, fractionDigits) + suffix;
  }

  function formatPercent(ratio: number, fractionDigits: number = 0): string {
    return formatValue(ratio, fractionDigits, { style: 'percent' });
  }

  return {
    decimalSeparator: formatValue(1.5, 1).charAt(1),
    formatAmount: (amountMinor, currency) =>
      formatWithPrefix(
        amountMinor < 0 ? MINUS_SIGN : '',
        amountMinor,
        currency,
      ),
    formatSignedAmount: (amountMinor, currency) =>
      formatWithPrefix(getSignPrefix(amountMinor), amountMinor, currency),
    formatMajorUnits,
    formatCompactAmount,
    formatNumber: (value, fractionDigits = 0) =>
      formatValue(value, fractionDigits),
    formatPercent,
    formatSignedPercent(ratio) {
      const percentage = Math.round(Math.abs(ratio) * 100);
      return (
        getSignPrefix(percentage * Math.sign(ratio)) +
        formatPercent(percentage / 100)
      );
    },
    getCurrencySymbol: currency =>
      formatMajorUnits(0, currency, 0).replace(/[0\s\u200E\u200F]/g, ''),
  };
}
