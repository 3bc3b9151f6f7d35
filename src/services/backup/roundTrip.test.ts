import fc from 'fast-check';
import { dumpTables, exportJson, restoreJson } from '../../../test/backupFiles';
import { createTestContext } from '../../../test/createTestContext';
import { saveBudget } from '../../database/budgets';
import { upsertRecurringRule } from '../../database/recurringRules';
import { CURRENCIES } from '../../domain/currencies';
import { shiftDate } from '../../domain/dates';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { FREQUENCIES } from '../../domain/recurrence';
import { normalizeTagName, validateTagName } from '../../domain/tags';

function createTextArbitrary(minLength, maxLength) {
  return fc
    .constantFrom('binary', 'binary-ascii')
    .chain(unit => fc.string({ unit, minLength, maxLength, size: 'max' }))
    .map(text => text.replaceAll('\0', '0'));
}

function createRowsArbitrary(fields, minLength = 0) {
  const id = fc.oneof(
    fc.constantFrom('1', '1.0', 'null', '__proto__'),
    createTextArbitrary(1, 40),
  );
  return fc.uniqueArray(fc.record({ id, ...fields }), {
    selector: row => row.id,
    minLength,
  });
}

const tagName = fc
  .string({
    unit: fc.constantFrom(...'abZ7_ßİ식비खा'),
    minLength: 1,
    maxLength: 20,
  })
  .map(normalizeTagName)
  .filter(name => validateTagName(name) === null);
const amountMinor = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
const localDate = fc
  .nat(80_000)
  .map(dayCount => shiftDate('1900-01-01', dayCount));

const ledgerArbitrary = createRowsArbitrary(
  {
    name: createTextArbitrary(1, 30),
    color: fc.stringMatching(/^#[0-9A-Fa-f]{6}$/),
    currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
  },
  1,
).chain(books => {
  const bookId = fc.constantFrom(...books.map(book => book.id));
  const entryFields = {
    bookId,
    type: fc.constantFrom('income', 'expense'),
    amountMinor,
    note: createTextArbitrary(0, 200),
    tagNames: fc.uniqueArray(tagName, { maxLength: 10 }),
  };
  return fc.record({
    books: fc.constant(books),
    entries: createRowsArbitrary({
      ...entryFields,
      date: localDate,
      isRecurring: fc.boolean(),
    }),
    budgets: createRowsArbitrary({
      bookId,
      tagName: fc.option(tagName),
      limitMinor: amountMinor,
    }),
    rules: createRowsArbitrary({
      ...entryFields,
      frequency: fc.constantFrom(...FREQUENCIES),
      anchorDate: localDate,
      nextDate: localDate,
      lastPostedDate: fc.option(localDate),
      isPaused: fc.boolean(),
    }),
  });
});

function hasDistinctBudgets({ budgets }) {
  const scopes = budgets.map(budget => `${budget.bookId} ${budget.tagName}`);
  return new Set(scopes).size === budgets.length;
}

async function createLedgerContext({ books, entries, budgets, rules }) {
  const context = await createTestContext({ books, entries });
  for (const budget of budgets) {
    await saveBudget(context.database, budget);
  }
  for (const rule of rules) {
    await context.database.runTransaction(transaction =>
      upsertRecurringRule(transaction, rule),
    );
  }
  return context;
}

it('restores every stored value of any ledger over any other', async () => {
  const target = await createTestContext();

  await fc.assert(
    fc.asyncProperty(
      ledgerArbitrary.filter(hasDistinctBudgets),
      async ledger => {
        const source = await createLedgerContext(ledger);
        const expectedTables = await dumpTables(source.database);
        const json = await exportJson(source);
        source.connection.close();

        await restoreJson(target, json);

        expect(await dumpTables(target.database)).toEqual({
          ...expectedTables,
          setting: expect.any(Array),
        });
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});
