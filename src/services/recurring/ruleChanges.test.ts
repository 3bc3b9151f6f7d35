import { buildEntry, TEST_BOOK, TEST_TODAY } from '../../../test/builders';
import { failStatements } from '../../../test/failStatements';
import {
  buildRule,
  createPlanContext,
  listEntryDates,
  setClockDate,
} from '../../../test/plans';
import { listEntries } from '../../database/entries';
import {
  deleteRecurringRule,
  listRecurringRules,
} from '../../database/recurringRules';
import { ALL_TIME } from '../../domain/dates';
import { postDueEntries } from './postDueEntries';
import {
  pauseRecurringRule,
  resumeRecurringRule,
  saveRecurringRule,
  saveRepeatingEntry,
} from './ruleChanges';

/** Posts what is due on `date`, and returns the dates of all entries. */
async function postOnDate(context, date) {
  setClockDate(context, date);
  await postDueEntries(context);
  return listEntryDates(context.database);
}

function listRules({ database }) {
  return listRecurringRules(database, TEST_BOOK.id);
}

function editRule(context, initialRule, changes) {
  return saveRecurringRule(context, {
    initialRule,
    values: { ...initialRule, ...changes },
  });
}

describe('saveRepeatingEntry', () => {
  const entry = buildEntry({ date: '2026-08-31', tagNames: ['rent', 'home'] });
  const monthlyEntry = { entry, frequency: 'monthly' };

  it('saves the entry as the first occurrence of a rule', async () => {
    const context = await createPlanContext();

    await saveRepeatingEntry(context, monthlyEntry);

    expect(
      await listEntries(context.database, TEST_BOOK.id, ALL_TIME),
    ).toMatchObject([{ ...entry, isRecurring: true }]);
    expect(await listRules(context)).toMatchObject([
      {
        tagNames: ['rent', 'home'],
        anchorDate: '2026-08-31',
        nextDate: '2026-09-30',
      },
    ]);
  });

  it('repeats a new entry from its own date', async () => {
    const context = await createPlanContext();

    await saveRepeatingEntry(context, monthlyEntry);

    expect(await postOnDate(context, '2026-10-31')).toEqual([
      '2026-08-31',
      '2026-09-30',
      '2026-10-31',
    ]);
  });

  it('posts a new entry with a future date on that date', async () => {
    const context = await createPlanContext();

    await saveRepeatingEntry(context, {
      entry: buildEntry({ date: '2026-10-28' }),
      frequency: 'monthly',
    });

    expect(await postOnDate(context, '2026-10-27')).toEqual([]);
    expect(await postOnDate(context, '2026-10-28')).toEqual(['2026-10-28']);
  });

  it('skips the posted dates when the clock has moved back', async () => {
    const context = await createPlanContext();
    await saveRepeatingEntry(context, monthlyEntry);
    const expectedDates = await postOnDate(context, '2026-10-31');
    setClockDate(context, '2026-10-30');

    await saveRepeatingEntry(context, { entry, frequency: 'daily' });

    expect(await postOnDate(context, '2026-10-31')).toEqual(expectedDates);
  });

  it('repeats a stored entry from today', async () => {
    const context = await createPlanContext({ entries: [entry] });

    await saveRepeatingEntry(context, monthlyEntry);

    expect(await postOnDate(context, '2026-10-31')).toEqual([
      '2026-08-31',
      '2026-10-31',
    ]);
  });

  it('adds no rule or entry on a repeated save', async () => {
    const context = await createPlanContext();
    await saveRepeatingEntry(context, monthlyEntry);
    const expectedDates = await postOnDate(context, TEST_TODAY);

    await saveRepeatingEntry(context, monthlyEntry);

    expect(await postOnDate(context, TEST_TODAY)).toEqual(expectedDates);
    expect(await listRules(context)).toHaveLength(1);
  });

  it('saves no entry when the rule cannot be written', async () => {
    const context = await createPlanContext();
    failStatements(context.connection, /INSERT INTO recurring_rule /);

    await expect(saveRepeatingEntry(context, monthlyEntry)).rejects.toThrow(
      'SQLITE_IOERR',
    );

    expect(await listEntryDates(context.database)).toEqual([]);
  });
});

describe('saveRecurringRule', () => {
  const rule = buildRule({ anchorDate: '2026-08-31', nextDate: '2026-11-30' });

  it('changes future entries only', async () => {
    const context = await createPlanContext({ rules: [rule] });
    await postOnDate(context, '2026-11-30');
    const [storedRule] = await listRules(context);

    await editRule(context, storedRule, {
      amountMinor: 99000,
      tagNames: ['flat'],
    });
    await postOnDate(context, '2026-12-31');

    expect(
      await listEntries(context.database, TEST_BOOK.id, ALL_TIME),
    ).toMatchObject([
      { date: '2026-12-31', amountMinor: 99000, tagNames: ['flat'] },
      { date: '2026-11-30', amountMinor: 98000, tagNames: [] },
    ]);
  });

  it.each([
    [{ note: 'Flat' }, '2026-08-31', '2026-11-30'],
    [{ nextDate: '2026-11-05' }, '2026-11-05', '2026-11-05'],
    [{ frequency: 'weekly' }, '2026-11-30', '2026-11-30'],
  ])(
    'after the change %j, anchors on %s',
    async (changes, anchorDate, nextDate) => {
      const context = await createPlanContext({ rules: [rule] });

      await editRule(context, rule, changes);

      expect(await listRules(context)).toMatchObject([
        { anchorDate, nextDate },
      ]);
    },
  );

  it('skips the posted period when nextDate moves into it', async () => {
    const context = await createPlanContext({ rules: [rule] });

    await editRule(context, rule, { nextDate: '2026-09-15' });

    expect(await postOnDate(context, '2026-11-30')).toEqual(['2026-11-15']);
  });

  it('skips the posted period after an earlier change of nextDate', async () => {
    const context = await createPlanContext({ rules: [rule] });
    await postOnDate(context, '2026-12-31');

    for (const nextDate of ['2027-02-05', '2026-11-30']) {
      const [storedRule] = await listRules(context);
      await editRule(context, storedRule, { nextDate });
    }

    expect(await postOnDate(context, '2027-01-30')).toEqual([
      '2026-11-30',
      '2026-12-31',
      '2027-01-30',
    ]);
  });

  it('keeps a paused rule paused', async () => {
    const pausedRule = { ...rule, isPaused: true };
    const context = await createPlanContext({ rules: [pausedRule] });

    await editRule(context, pausedRule, { note: 'Flat' });

    expect(await listRules(context)).toMatchObject([
      { note: 'Flat', isPaused: true },
    ]);
  });

  it.each([
    [{ note: 'Flat' }, '2026-12-31'],
    [{ frequency: 'weekly' }, '2026-12-07'],
    [{ nextDate: '2026-12-02' }, '2027-01-02'],
    [{ nextDate: '2027-03-01' }, '2027-03-01'],
  ])(
    'continues %j on %s when the rule posted while its editor was open',
    async (changes, expectedDate) => {
      const context = await createPlanContext({ rules: [rule] });
      await postOnDate(context, '2026-11-30');

      await editRule(context, rule, changes);

      expect(await postOnDate(context, expectedDate)).toEqual([
        '2026-11-30',
        expectedDate,
      ]);
    },
  );

  it('does not recreate a deleted rule', async () => {
    const context = await createPlanContext();

    await expect(editRule(context, rule, {})).rejects.toThrow(
      'must match a stored rule',
    );
  });
});

describe('resumeRecurringRule', () => {
  const rule = buildRule({ nextDate: '2026-10-31' });

  it('skips the paused time and keeps the anchor', async () => {
    const context = await createPlanContext({ rules: [rule] });
    await pauseRecurringRule(context, rule.id);
    await postOnDate(context, '2027-02-28');

    await resumeRecurringRule(context, rule.id);

    expect(await postOnDate(context, '2027-03-31')).toEqual([
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it("does not post today's entry a second time", async () => {
    const context = await createPlanContext({ rules: [rule] });
    await postOnDate(context, '2026-10-31');
    await pauseRecurringRule(context, rule.id);

    await resumeRecurringRule(context, rule.id);

    expect(await postOnDate(context, '2026-10-31')).toEqual(['2026-10-31']);
  });
});

describe('deleteRecurringRule', () => {
  it('stops posting and keeps the posted entries', async () => {
    const rule = buildRule({ nextDate: '2026-11-01' });
    const context = await createPlanContext({ rules: [rule] });
    await postOnDate(context, '2026-11-01');

    await deleteRecurringRule(context.database, rule.id);

    expect(await postOnDate(context, '2027-01-01')).toEqual(['2026-11-01']);
  });
});
