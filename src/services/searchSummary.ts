import type { SqlReader } from '../database/database';
import { getSearchTotals, searchEntries } from '../database/search';
import {
  countMatchesByTag,
  getMatchTotalsByMonth,
} from '../database/tagInsights';
import { getMonthRange } from '../domain/dates';
import type { CurrencyTotals, SearchCriteria } from '../domain/search';
import {
  buildTrend,
  getInsightTagName,
  listTrendMonths,
  type RelatedTag,
  type TagInsights,
  type Trend,
} from '../domain/tagInsights';
import type { LocalDate, MonthKey } from '../domain/types';

export interface SearchSummary {
  entryCount: number;
  totals: CurrencyTotals[];
  /** Present when the search is for one tag in one book, and has matches. */
  insights: TagInsights | null;
}

const MAX_RELATED_TAG_COUNT = 10;

export async function getSearchSummary(
  reader: SqlReader,
  criteria: SearchCriteria,
  today: LocalDate,
): Promise<SearchSummary> {
  const totals = await getSearchTotals(reader, criteria);
  const entryCount = totals.reduce((sum, row) => sum + row.entryCount, 0);
  const insights =
    entryCount > 0
      ? await getTagInsights(reader, criteria, entryCount, today)
      : null;
  return { entryCount, totals, insights };
}

async function getTagInsights(
  reader: SqlReader,
  criteria: SearchCriteria,
  matchCount: number,
  today: LocalDate,
): Promise<TagInsights | null> {
  const tagName = getInsightTagName(criteria);
  if (tagName === null) {
    return null;
  }
  // A word without "#" may match notes only.
  const [newestEntry] = await searchEntries(reader, {
    ...criteria,
    tagNames: [tagName],
  });
  if (!newestEntry) {
    return null;
  }
  const months = listTrendMonths(today, newestEntry.date);
  const tagShares = await listTagShares(reader, criteria, matchCount);
  return {
    tagName,
    trend: await getTrend(reader, criteria, months),
    relatedTags: tagShares
      .filter(tagShare => tagShare.tagName !== tagName)
      .slice(0, MAX_RELATED_TAG_COUNT),
  };
}

/** Applies every condition of `criteria` except its date range. */
async function getTrend(
  reader: SqlReader,
  criteria: SearchCriteria,
  months: MonthKey[],
): Promise<Trend> {
  const range = {
    startDate: getMonthRange(months[0]).startDate,
    endDate: getMonthRange(months[months.length - 1]).endDate,
  };
  const totals = await getMatchTotalsByMonth(reader, { ...criteria, range });
  return buildTrend(months, totals);
}

async function listTagShares(
  reader: SqlReader,
  criteria: SearchCriteria,
  matchCount: number,
): Promise<RelatedTag[]> {
  const tagCounts = await countMatchesByTag(reader, criteria);
  return tagCounts.flatMap(({ tagName, entryCount }) =>
    tagName === null ? [] : { tagName, share: entryCount / matchCount },
  );
}
