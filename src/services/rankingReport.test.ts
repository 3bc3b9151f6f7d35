import {
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
  TEST_TODAY,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { getRankingReport } from './rankingReport';

async function getReport(dates, query = {}) {
  const database = await createTestDatabase({
    entries: dates.map(date =>
      buildEntry({ date, tagNames: ['food', 'trip'] }),
    ),
  });
  return getRankingReport(database, {
    bookId: TEST_BOOK.id,
    type: 'expense',
    unit: 'month',
    month: TEST_MONTH,
    today: TEST_TODAY,
    ...query,
  });
}

describe('getRankingReport', () => {
  it('counts an entry with two tags once in the total', async () => {
    expect(await getReport([TEST_TODAY])).toMatchObject({ totalMinor: 1000 });
  });

  it.each([
    ['a month in progress', {}, '2026-09-01', '2026-09-22'],
    ['a past month', { month: '2026-09' }, '2026-08-01', '2026-08-31'],
    ['a year in progress', { unit: 'year' }, '2025-01-01', '2025-10-22'],
  ])(
    'compares %s with the same days before',
    async (_, query, startDate, endDate) => {
      const { comparison } = await getReport(
        ['2025-10-22', '2025-10-23', '2026-08-31', '2026-09-22', '2026-09-23'],
        query,
      );

      expect(comparison.range).toEqual({ startDate, endDate });
      expect(comparison.tagTotals[0].totalMinor).toBe(1000);
    },
  );

  it('compares whole months when an entry is dated after today', async () => {
    const { comparison } = await getReport(['2026-09-28', '2026-10-28']);

    expect(comparison.range.endDate).toBe('2026-09-30');
  });

  it('omits the comparison without earlier entries', async () => {
    expect(await getReport([TEST_TODAY])).toMatchObject({ comparison: null });
  });

  it('ranks all time as one period without a comparison', async () => {
    const report = await getReport(['2025-12-31', '2026-01-01'], {
      unit: 'allTime',
    });

    expect(report).toMatchObject({ totalMinor: 2000, comparison: null });
  });
});
