import { isCurrencyCode } from '../../../domain/currencies';

/** Keys are uppercase and have no full stop. */
const CODES_BY_SYMBOL = new Map(
  Object.entries({
    $:
      'USD CAD AUD NZD SGD HKD TWD MXN ARS BRL CLP COP UYU DOP ' +
      'BBD BMD BND BSD BZD CUP FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD',
    US$: 'USD',
    C$: 'CAD NIO',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    S$: 'SGD',
    HK$: 'HKD',
    NT$: 'TWD',
    MX$: 'MXN',
    R$: 'BRL',
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP',
    'E£': 'EGP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₩': 'KRW',
    원: 'KRW',
    // The Korean and Japanese legacy encodings store ₩ and ¥ as a backslash.
    '\\': 'KRW JPY',
    '₹': 'INR',
    RS: 'INR PKR LKR NPR MUR',
    '₽': 'RUB',
    '₴': 'UAH',
    '₺': 'TRY',
    TL: 'TRY',
    '₪': 'ILS',
    '₫': 'VND',
    Đ: 'VND',
    '฿': 'THB',
    '₱': 'PHP',
    '₦': 'NGN',
    RM: 'MYR',
    RP: 'IDR',
    R: 'ZAR',
    FR: 'CHF',
    KR: 'SEK NOK DKK ISK',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    LEI: 'RON MDL',
  }),
);

/** Lists the currencies that a code or symbol can mean; none for other text. */
export function listCurrencyCodes(mark: string): string[] {
  const key = mark.normalize('NFKC').toUpperCase().replace(/[\s.]/g, '');
  return isCurrencyCode(key)
    ? [key]
    : (CODES_BY_SYMBOL.get(key)?.split(' ') ?? []);
}
