import type { BookInput } from '../../src/database/books';
import type { EntryInput } from '../../src/database/entries';
import { getDayOfMonth, shiftDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import type { LocalDate } from '../../src/domain/types';
import type { Ledger } from './generatedLedger';
import { createRandom } from './random';

/** A negative amount is an expense. Tags are separated by spaces. */
type Template = [note: string, signedAmountMinor: number, tags: string];

const HISTORY_DAY_COUNT = 400;

const MONTHLY_TEMPLATES: [dayOfMonth: number, ...Template][] = [
  [1, 'Rent', -98000, 'rent'],
  [1, 'Paycheck', 185000, 'salary'],
  [15, 'Electricity', -7418, 'bills home'],
  [15, 'Paycheck', 185000, 'salary'],
  [24, 'Music streaming', -1199, 'music'],
  [26, 'Gym membership', -3900, 'fitness'],
  [28, 'Internet', -5500, 'bills home'],
];

const RANDOM_TEMPLATES: [dailyProbability: number, ...Template][] = [
  [0.22, 'Flat white', -480, 'coffee work'],
  [0.1, 'Cortado', -420, 'coffee'],
  [0.08, 'Lattes for two', -1060, 'coffee friends'],
  [0.04, 'Espresso beans', -1750, 'coffee groceries'],
  [0.15, 'Weekly shop', -8600, 'groceries'],
  [0.12, 'Farmers market', -3100, 'groceries'],
  [0.09, 'Taco dinner', -3120, 'dining friends'],
  [0.1, 'Team lunch', -1800, 'dining work'],
  [0.14, 'Metro card top-up', -2000, 'transport work'],
  [0.05, 'Fuel', -4800, 'car transport'],
  [0.03, 'Movie night', -2600, 'cinema friends'],
  [0.03, 'Pharmacy', -1900, 'health'],
  [0.02, 'Birthday present', -4500, 'gifts friends'],
  [0.03, 'Logo design', 42000, 'freelance'],
];

type DatedTemplate = [ageInDays: number, ...Template];

const RECENT_TEMPLATES: DatedTemplate[] = [
  [6, 'Birthday dinner', -6275, 'dining friends'],
  [4, 'Iced tea', -390, 'cafe'],
  [1, 'Metro card top-up', -2000, 'transport work'],
  [1, 'Sold the old desk', 12000, 'home resale'],
  [1, 'Weekly shop', -8642, 'groceries'],
  [0, 'Flat white', -480, 'coffee work'],
  [0, 'Ramen night', -2450, 'dining friends'],
];

const LISBON_TEMPLATES: DatedTemplate[] = [
  [36, 'Trip fund', 120000, 'savings'],
  [35, 'Seafood dinner', -6450, 'dining friends'],
  [34, 'Luggage locker', -600, ''],
  [34, 'Tile museum', -1600, 'museum'],
  [33, '', -260, 'coffee'],
  [33, 'Day trip to Sintra', -11840, 'travel friends museum transport'],
  [33, 'Fado dinner', -5400, 'dining friends'],
  [3, 'Photo book', -8640, 'gifts'],
];

const SEOUL_TEMPLATES: DatedTemplate[] = [
  [169, 'Night market dinner', -19000, 'dining friends'],
  [166, 'Barbecue dinner', -68000, 'dining friends'],
  [2, 'Guesthouse deposit', -132000, 'travel'],
];

function buildEntry(
  book: BookInput,
  date: LocalDate,
  [note, signedAmountMinor, tags]: Template,
): EntryInput {
  return {
    id: createId(),
    bookId: book.id,
    type: signedAmountMinor < 0 ? 'expense' : 'income',
    amountMinor: Math.abs(signedAmountMinor),
    date,
    note,
    tagNames: tags.split(' ').filter(Boolean),
    isRecurring: false,
  };
}

function buildHistory(book: BookInput, today: LocalDate): EntryInput[] {
  const random = createRandom(2026);
  const entries: EntryInput[] = [];
  for (let ageInDays = HISTORY_DAY_COUNT; ageInDays >= 0; ageInDays--) {
    const date = shiftDate(today, -ageInDays);
    for (const [dayOfMonth, ...template] of MONTHLY_TEMPLATES) {
      if (dayOfMonth === getDayOfMonth(date)) {
        entries.push({
          ...buildEntry(book, date, template),
          isRecurring: true,
        });
      }
    }
    for (const [probability, note, amountMinor, tags] of RANDOM_TEMPLATES) {
      if (ageInDays > 1 && random.nextFraction() < probability) {
        const variedAmount = Math.round(
          (amountMinor * random.nextInteger(80, 125)) / 100,
        );
        entries.push(buildEntry(book, date, [note, variedAmount, tags]));
      }
    }
  }
  return entries;
}

/** A household book with about a year of entries, and two trip books. */
export function buildSampleLedger(today: LocalDate): Ledger {
  const household = {
    id: createId(),
    name: 'Household',
    color: '#3DD6A3',
    currency: 'USD',
  };
  const lisbon = {
    id: createId(),
    name: 'Lisbon trip',
    color: '#F56B5C',
    currency: 'EUR',
  };
  const seoul = {
    id: createId(),
    name: 'Seoul',
    color: '#5F6FF0',
    currency: 'KRW',
  };

  function buildDatedEntries(
    book: BookInput,
    templates: DatedTemplate[],
  ): EntryInput[] {
    return templates.map(([ageInDays, ...template]) =>
      buildEntry(book, shiftDate(today, -ageInDays), template),
    );
  }

  return {
    books: [household, lisbon, seoul],
    entries: [
      ...buildHistory(household, today),
      ...buildDatedEntries(household, RECENT_TEMPLATES),
      ...buildDatedEntries(lisbon, LISBON_TEMPLATES),
      ...buildDatedEntries(seoul, SEOUL_TEMPLATES),
    ],
  };
}
