import { getMonthKey, getYear } from '../../domain/dates';
import { getPeriodUnit } from '../../domain/periods';
import type { DateRange } from '../../domain/types';

const DEFAULT_NAME_WORDS = ['hashpenny'];

/** Returns a name such as "household-2026-10.csv". Null means all books. */
export function getExportFileName(
  bookName: string | null,
  range: DateRange,
): string {
  const nameWords =
    bookName?.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ??
    DEFAULT_NAME_WORDS;
  return `${[...nameWords, ...getRangeWords(range)].join('-')}.csv`;
}

function getRangeWords(range: DateRange): string[] {
  switch (getPeriodUnit(range)) {
    case 'allTime':
      return [];
    case 'year':
      return [String(getYear(range.startDate))];
    case 'month':
      return [getMonthKey(range.startDate)];
    case null:
      return [`${range.startDate}_${range.endDate}`];
  }
}
