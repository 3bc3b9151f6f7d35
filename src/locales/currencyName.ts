import { getCurrency } from '../domain/currencies';
import currencyNames from './currencyNames.json';

/** From CLDR 48. Hermes has no `Intl.DisplayNames` to read them from. */
const NAMES_BY_LANGUAGE: Partial<Record<string, Record<string, string>>> =
  currencyNames;

/** Falls back to the English name. */
export function getCurrencyName(code: string, language: string): string {
  return NAMES_BY_LANGUAGE[language]?.[code] ?? getCurrency(code).name;
}
