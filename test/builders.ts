import { createId } from '../src/domain/ids';

/** The test clock starts at 09:41 local time on this date. */
export const TEST_TODAY = '2026-10-22';
export const TEST_MONTH = '2026-10';

export const TEST_BOOK = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Household',
  color: '#3DD6A3',
  currency: 'USD',
};

export function buildBook(overrides = {}) {
  return { ...TEST_BOOK, id: createId(), name: 'Trip', ...overrides };
}

export function buildEntry(overrides = {}) {
  return {
    id: createId(),
    bookId: TEST_BOOK.id,
    type: 'expense',
    amountMinor: 1000,
    date: TEST_TODAY,
    note: '',
    tagNames: [],
    isRecurring: false,
    ...overrides,
  };
}

export function buildLocale(languageTag, currencyCode) {
  return {
    languageTags: [languageTag],
    countryCode: languageTag.slice(-2),
    currencyCodes: [currencyCode],
  };
}
