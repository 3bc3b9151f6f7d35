import { CURRENCIES, isCurrencyCode } from '../../domain/currencies';
import { normalizeSearchText } from '../../domain/text';
import { getCurrencyName } from '../../locales/currencyName';

export type PickerItem =
  | { kind: 'heading'; group: 'suggested' | 'all' }
  | { kind: 'currency'; code: string; hasDivider: boolean };

const ALL_CODES = CURRENCIES.map(currency => currency.code);
const COMMON_CODES = ['USD', 'EUR'];

/** Also removes accents, so that "colon" matches "Colón". */
function foldText(text: string): string {
  return normalizeSearchText(text).normalize('NFD').replace(/\p{M}/gu, '');
}

function removeDuplicates(codes: string[]): string[] {
  return Array.from(new Set(codes));
}

function buildCurrencyItems(codes: string[]): PickerItem[] {
  return codes.map((code, index) => ({
    kind: 'currency',
    code,
    hasDivider: index < codes.length - 1,
  }));
}

/** Every word must occur in the code, the local name or the English name. */
function matchesSearch(
  code: string,
  words: string[],
  language: string,
): boolean {
  const text = foldText(
    `${code} ${getCurrencyName(code, language)} ${getCurrencyName(code, 'en')}`,
  );
  return words.every(word => text.includes(word));
}

/**
 * Lists the suggested currencies and then all of them. With `searchText`, it
 * lists the matches instead: an exact code, suggested ones, then the rest.
 */
export function listPickerItems(
  preferredCodes: string[],
  searchText: string,
  language: string,
): PickerItem[] {
  const suggestedCodes = removeDuplicates([
    ...preferredCodes,
    ...COMMON_CODES,
  ]).filter(isCurrencyCode);
  const query = foldText(searchText).trim();
  if (query === '') {
    return [
      { kind: 'heading', group: 'suggested' },
      ...buildCurrencyItems(suggestedCodes),
      { kind: 'heading', group: 'all' },
      ...buildCurrencyItems(ALL_CODES),
    ];
  }
  const words = query.split(/\s+/);
  return buildCurrencyItems(
    removeDuplicates([query.toUpperCase(), ...suggestedCodes, ...ALL_CODES])
      .filter(isCurrencyCode)
      .filter(code => matchesSearch(code, words, language)),
  );
}
