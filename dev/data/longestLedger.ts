import type { EntryInput } from '../../src/database/entries';
import { shiftDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { MAX_AMOUNT_MINOR } from '../../src/domain/money';
import { MAX_TAGS_PER_ENTRY } from '../../src/domain/tags';
import { MAX_NOTE_LENGTH } from '../../src/domain/text';
import type { EntryType, LocalDate } from '../../src/domain/types';
import type { Ledger } from './generatedLedger';

const TYPES_AND_AGES: [type: EntryType, ageInDays: number][] = [
  ['expense', 31],
  ['expense', 1],
  ['income', 0],
  ['expense', 0],
  ['expense', 0],
];

/** Every name, note, tag list and amount is at its limit. */
export function buildLongestLedger(today: LocalDate): Ledger {
  const books = [
    {
      id: createId(),
      name: 'Wedding and honeymoon expenses',
      color: '#9A6BF2',
      currency: 'KRW',
    },
    {
      id: createId(),
      name: 'Workshop renovation and moving',
      color: '#F7933A',
      currency: 'BHD',
    },
  ];
  const tagNames = Array.from(
    { length: MAX_TAGS_PER_ENTRY },
    (_, index) => `weekend_accommodate${index}`,
  );
  const note = ''.padEnd(
    MAX_NOTE_LENGTH,
    'Deposit for the venue, flowers and music. ',
  );
  const entries = books.flatMap(book =>
    TYPES_AND_AGES.map(([type, ageInDays]): EntryInput => ({
      id: createId(),
      bookId: book.id,
      type,
      amountMinor: MAX_AMOUNT_MINOR,
      date: shiftDate(today, -ageInDays),
      note,
      tagNames,
      isRecurring: false,
    })),
  );
  return { books, entries };
}
