import fc from 'fast-check';
import { buildBook, TEST_BOOK, TEST_TODAY } from '../../../test/builders';
import { failStatements } from '../../../test/failStatements';
import {
  buildRule,
  createPlanContext,
  listEntryDates,
  setClockDate,
} from '../../../test/plans';
import { deleteEntry, listEntries } from '../../database/entries';
import { ALL_TIME, shiftDate } from '../../domain/dates';
import { FREQUENCIES } from '../../domain/recurrence';
import { postDueEntries } from './postDueEntries';

const OVERDUE_RULE = buildRule({
  nextDate: '2026-07-31',
  tagNames: ['rent', 'home'],
});
const OVERDUE_DATES = ['2026-07-31', '2026-08-31', '2026-09-30'];

it('posts each missed occurrence on its own date', async () => {
  const context = await createPlanContext({ rules: [OVERDUE_RULE] });

  await postDueEntries(context);

  expect(await listEntryDates(context.database)).toEqual(OVERDUE_DATES);
});

it("copies the rule's fields into the rule's own book", async () => {
  const book = buildBook();
  const fields = {
    bookId: book.id,
    type: 'income',
    amountMinor: 185000,
    note: 'Paycheck',
    tagNames: ['work', 'salary'],
  };
  const context = await createPlanContext({
    books: [TEST_BOOK, book],
    rules: [buildRule({ ...fields, nextDate: TEST_TODAY })],
  });

  await postDueEntries(context);

  expect(await listEntries(context.database, book.id, ALL_TIME)).toMatchObject([
    { ...fields, date: TEST_TODAY, isRecurring: true },
  ]);
});

it('opens no transaction when every rule is paused or in the future', async () => {
  const context = await createPlanContext({
    rules: [
      { ...OVERDUE_RULE, isPaused: true },
      buildRule({ nextDate: '2026-10-23' }),
    ],
  });
  const commitListener = jest.fn();
  context.database.addCommitListener(commitListener);

  await postDueEntries(context);

  expect(commitListener).not.toHaveBeenCalled();
});

it('posts once for concurrent calls', async () => {
  const context = await createPlanContext({ rules: [OVERDUE_RULE] });

  await Promise.all([postDueEntries(context), postDueEntries(context)]);

  expect(await listEntryDates(context.database)).toEqual(OVERDUE_DATES);
});

it('posts once after a failure between the entries and the rule update', async () => {
  const context = await createPlanContext({ rules: [OVERDUE_RULE] });
  const removeFailure = failStatements(
    context.connection,
    /INSERT INTO recurring_rule /,
  );
  await expect(postDueEntries(context)).rejects.toThrow('SQLITE_IOERR');
  removeFailure();

  await postDueEntries(context);

  expect(await listEntryDates(context.database)).toEqual(OVERDUE_DATES);
});

it('posts a date once when the clock or time zone moves back across it', async () => {
  const context = await createPlanContext({
    rules: [buildRule({ frequency: 'daily', nextDate: '2026-10-22' })],
  });

  for (const date of ['2026-10-23', '2026-10-22', '2026-10-23']) {
    setClockDate(context, date);
    await postDueEntries(context);
  }

  expect(await listEntryDates(context.database)).toEqual([
    '2026-10-22',
    '2026-10-23',
  ]);
});

it('does not post a deleted entry again', async () => {
  const context = await createPlanContext({
    rules: [buildRule({ nextDate: TEST_TODAY })],
  });
  await postDueEntries(context);
  const [entry] = await listEntries(context.database, TEST_BOOK.id, ALL_TIME);
  await deleteEntry(context.database, entry.id);

  await postDueEntries(context);

  expect(await listEntryDates(context.database)).toEqual([]);
});

describe('for any pattern of launches', () => {
  const DATES = Array.from({ length: 480 }, (_, index) =>
    shiftDate('2028-01-01', index),
  );

  /** Tests each date of `DATES` directly, without the schedule arithmetic. */
  function listExpectedDates({ frequency, nextDate: anchorDate }) {
    const anchorDay = anchorDate.slice(8);
    return DATES.slice(DATES.indexOf(anchorDate)).filter((date, index) => {
      const day = date.slice(8);
      const isLastDay = shiftDate(date, 1).endsWith('-01');
      const isAnchorDay = day === anchorDay || (isLastDay && day < anchorDay);
      return {
        daily: true,
        weekly: index % 7 === 0,
        biweekly: index % 14 === 0,
        monthly: isAnchorDay,
        yearly: isAnchorDay && date.slice(5, 7) === anchorDate.slice(5, 7),
      }[frequency];
    });
  }

  const scheduleArbitrary = fc.record({
    frequency: fc.constantFrom(...FREQUENCIES),
    nextDate: fc.oneof(
      fc.constantFrom('2028-01-30', '2028-01-31', '2028-02-29'),
      fc.constantFrom(...DATES),
    ),
  });

  it('posts the same entries', async () => {
    const property = fc.asyncProperty(
      fc.array(scheduleArbitrary, { minLength: 1, maxLength: 3 }),
      fc.array(fc.constantFrom(...DATES), { maxLength: 20, size: 'max' }),
      async (schedules, launchDates) => {
        const context = await createPlanContext({
          rules: schedules.map(schedule => buildRule(schedule)),
        });

        for (const date of [...launchDates, DATES.at(-1)]) {
          setClockDate(context, date);
          await postDueEntries(context);
        }

        expect(await listEntryDates(context.database)).toEqual(
          schedules.flatMap(listExpectedDates).sort(),
        );
      },
    );
    await fc.assert(property, { seed: 20280229, numRuns: 60 });
  });
});
