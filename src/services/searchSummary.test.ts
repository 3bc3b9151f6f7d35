import { buildEntry, TEST_BOOK, TEST_TODAY } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { getMonthRange } from '../domain/dates';
import { EMPTY_CRITERIA } from '../domain/search';
import { getSearchSummary } from './searchSummary';

async function getInsights(overrides, criteria = {}) {
  const database = await createTestDatabase({
    entries: overrides.map(entry =>
      buildEntry({ tagNames: ['food'], ...entry }),
    ),
  });
  const summary = await getSearchSummary(
    database,
    {
      ...EMPTY_CRITERIA,
      bookId: TEST_BOOK.id,
      tagNames: ['food'],
      ...criteria,
    },
    TEST_TODAY,
  );
  return summary.insights;
}

describe('tag insights', () => {
  it('totals and averages the last twelve months', async () => {
    const { trend } = await getInsights([
      { date: '2025-10-31', amountMinor: 9000 },
      { date: '2025-11-01', amountMinor: 400 },
      { date: '2026-10-31', amountMinor: 600 },
      { date: '2026-11-01', amountMinor: 9000 },
    ]);

    expect(trend).toMatchObject({ totalMinor: 1000, averageMinor: 83 });
    expect(trend.points.map(point => point.amountMinor)).toEqual([
      400,
      ...Array(10).fill(0),
      600,
    ]);
  });

  it('ends the trend at the newest match of a tag that is no longer used', async () => {
    const { trend } = await getInsights([{ date: '2023-04-09' }]);

    expect(trend.points.at(-1)).toEqual({
      month: '2023-04',
      amountMinor: 1000,
    });
  });

  it('keeps the months outside the date range in the trend', async () => {
    const { trend } = await getInsights([{}, { date: '2026-09-01' }], {
      range: getMonthRange('2026-10'),
    });

    expect(trend.totalMinor).toBe(2000);
  });

  it('plots the larger type when both occur', async () => {
    const { trend } = await getInsights([
      {},
      { type: 'income', amountMinor: 2400 },
    ]);

    expect(trend).toMatchObject({
      type: 'income',
      hasBothTypes: true,
      totalMinor: 2400,
    });
  });

  it('lists the other tags by their share of the matches', async () => {
    const { relatedTags } = await getInsights([
      {},
      {},
      { tagNames: ['food', 'work'] },
      { tagNames: ['japan', 'food', 'work'] },
      { tagNames: ['japan'] },
    ]);

    expect(relatedTags).toEqual([
      { tagName: 'work', share: 0.5 },
      { tagName: 'japan', share: 0.25 },
    ]);
  });

  it('are present for a tag name typed without "#"', async () => {
    const insights = await getInsights([{}], { tagNames: [], words: ['Food'] });

    expect(insights.tagName).toBe('food');
  });

  it.each([
    ['all books', { bookId: null }],
    ['two tags', { tagNames: ['food', 'work'] }],
    ['a word that is not a tag', { tagNames: [], words: ['lunch'] }],
  ])('are absent for %s', async (_, criteria) => {
    const entry = { note: 'Lunch', tagNames: ['food', 'work'] };

    expect(await getInsights([entry], criteria)).toBeNull();
  });
});
