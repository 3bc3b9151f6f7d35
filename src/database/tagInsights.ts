import type { SearchCriteria } from '../domain/search';
import type { MonthTotals, TagCount } from '../domain/tagInsights';
import type { SqlReader } from './database';
import { buildMatchCondition } from './searchConditions';
import { TOTALS_COLUMNS_SQL } from './totals';

/** Counts the matching entries per tag, most used first. */
export function countMatchesByTag(
  reader: SqlReader,
  criteria: SearchCriteria,
): Promise<TagCount[]> {
  const { sql, parameters } = buildMatchCondition(criteria);
  return reader.selectRows<TagCount>(
    `SELECT (SELECT name FROM tag WHERE tag.id = tag_id) AS tagName,
       count(*) AS entryCount
     FROM book CROSS JOIN entry LEFT JOIN entry_tag ON entry_id = entry.id
     WHERE ${sql} GROUP BY tag_id ORDER BY entryCount DESC, tagName`,
    parameters,
  );
}

/** Returns one row per month that has matching entries. */
export function getMatchTotalsByMonth(
  reader: SqlReader,
  criteria: SearchCriteria,
): Promise<MonthTotals[]> {
  const { sql, parameters } = buildMatchCondition(criteria);
  return reader.selectRows<MonthTotals>(
    `SELECT substr(date, 1, 7) AS month, ${TOTALS_COLUMNS_SQL}
     FROM book CROSS JOIN entry WHERE ${sql} GROUP BY month`,
    parameters,
  );
}
