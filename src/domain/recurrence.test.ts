import { buildRule } from '../../test/plans';
import {
  createScheduleAfter,
  getUpcomingTotals,
  listOccurrences,
  recordPosting,
} from './recurrence';

describe('listOccurrences', () => {
  it.each([
    ['daily', '2026-12-30', ['2026-12-31', '2027-01-01', '2027-01-02']],
    ['weekly', '2027-02-18', ['2027-02-25', '2027-03-04', '2027-03-11']],
    ['biweekly', '2026-12-11', ['2026-12-25', '2027-01-08', '2027-01-22']],
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', '2028-01-30', ['2028-02-29', '2028-03-30']],
    [
      'yearly',
      '2028-02-29',
      ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
    ],
  ])('repeats %s from %s', (frequency, anchorDate, expectedDates) => {
    const schedule = createScheduleAfter(frequency, anchorDate);

    expect(listOccurrences(schedule, expectedDates.at(-1))).toEqual(
      expectedDates,
    );
  });

  it('is empty before nextDate', () => {
    const schedule = createScheduleAfter('monthly', '2027-01-31');

    expect(listOccurrences(schedule, '2027-02-27')).toEqual([]);
  });
});

describe('recordPosting', () => {
  it('keeps the anchor across a gap of years', () => {
    const schedule = createScheduleAfter('monthly', '2027-01-31');

    expect(recordPosting(schedule, '2031-02-28').nextDate).toBe('2031-03-31');
  });

  it('does not move nextDate backward', () => {
    const rule = buildRule({
      anchorDate: '2026-01-01',
      nextDate: '2026-11-01',
    });

    expect(recordPosting(rule, '2026-03-15').nextDate).toBe('2026-11-01');
  });
});

describe('getUpcomingTotals', () => {
  it('counts every occurrence through endDate', () => {
    const rules = [
      buildRule({
        frequency: 'weekly',
        nextDate: '2026-10-24',
        amountMinor: 300,
      }),
      buildRule({ type: 'income', nextDate: '2026-10-31', amountMinor: 1000 }),
      buildRule({ nextDate: '2026-11-01' }),
    ];

    expect(getUpcomingTotals(rules, '2026-10-31')).toEqual({
      incomeMinor: 1000,
      expenseMinor: 600,
      balanceMinor: 400,
    });
  });

  it('ignores a paused rule', () => {
    const rules = [buildRule({ nextDate: '2026-10-24', isPaused: true })];

    expect(getUpcomingTotals(rules, '2026-10-31').expenseMinor).toBe(0);
  });
});
