import type { TFunction } from 'i18next';
import { getMonthKey, isSameRange } from '../../domain/dates';
import { getPeriodRange, getPeriodUnit } from '../../domain/periods';
import type { SearchFilter } from '../../domain/searchFilter';
import { formatTag } from '../../domain/tags';
import type { DateRange, LocalDate } from '../../domain/types';
import type { DateFormatter } from '../../locales/dateFormatter';
import { formatRange } from '../../locales/formatRange';

export function getRangeLabel(
  t: TFunction,
  formatter: DateFormatter,
  range: DateRange,
  today: LocalDate,
): string {
  const unit = getPeriodUnit(range);
  return unit && isSameRange(range, getPeriodRange(unit, getMonthKey(today)))
    ? t(`search.currentPeriod.${unit}`)
    : formatRange(formatter, range, today);
}

export function getExcludedTagLabel(t: TFunction, tagName: string): string {
  return t('search.excludedTag', { tag: formatTag(tagName) });
}

/** Returns the contents of the search field as one line of text. */
export function getTermsLabel(t: TFunction, filter: SearchFilter): string {
  return [
    filter.isUntagged && t('common.untagged'),
    ...filter.tagNames.map(formatTag),
    ...filter.excludedTagNames.map(name => getExcludedTagLabel(t, name)),
    filter.text,
  ]
    .filter(Boolean)
    .join(' ');
}
