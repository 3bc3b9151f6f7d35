import currencyTable from './currencyTable.json';

export interface Currency {
  code: string;
  name: string;
  fractionDigits: number;
}

/**
 * ISO 4217 codes with CLDR English names. Stored amounts depend on
 * `fractionDigits`, so a row is never changed or removed, and the digits never
 * come from `Intl`, whose data differs between phones.
 */
export const CURRENCIES: readonly Currency[] = currencyTable;

export const FALLBACK_CURRENCY_CODE = 'USD';

const currenciesByCode = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) {
    throw new RangeError(`code must be an ISO 4217 code, got "${code}"`);
  }
  return currency;
}

export function getFractionDigits(code: string): number {
  return getCurrency(code).fractionDigits;
}
