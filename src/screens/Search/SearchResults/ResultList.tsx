import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '../../../components/EntryList/EntryList';
import type {
  EntrySection,
  SectionHeading,
} from '../../../components/EntryList/listItems';
import { getMonthKey, getYear } from '../../../domain/dates';
import type { SearchCriteria } from '../../../domain/search';
import type { Book, Entry, MonthKey } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LoadedSearchResults } from '../../../hooks/useSearchResults';
import { useToday } from '../../../hooks/useToday';
import type { DateFormatter } from '../../../locales/dateFormatter';
import { ResultSummary } from './ResultSummary';

interface ResultListProps {
  criteria: SearchCriteria;
  results: LoadedSearchResults;
}

/** The year is the lighter detail, unless the language puts it first. */
function buildMonthHeading(
  month: MonthKey,
  { formatMonth }: DateFormatter,
): SectionHeading {
  const year = String(getYear(month));
  const fullTitle = formatMonth(month, 'monthYear');
  return fullTitle.startsWith(year)
    ? { title: fullTitle }
    : { title: formatMonth(month, 'month'), detail: year };
}

function groupByMonth(
  entries: Entry[],
  formatter: DateFormatter,
): EntrySection[] {
  const sectionsByMonth = new Map<string, EntrySection>();
  for (const entry of entries) {
    const month = getMonthKey(entry.date);
    const section = sectionsByMonth.get(month) ?? {
      key: month,
      heading: buildMonthHeading(month, formatter),
      entries: [],
    };
    section.entries.push(entry);
    sectionsByMonth.set(month, section);
  }
  return Array.from(sectionsByMonth.values());
}

export function ResultList({
  criteria,
  results,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isAllBooks = criteria.bookId === null;
  const sections = useMemo(
    () => groupByMonth(results.entries, formatter),
    [formatter, results.entries],
  );

  function getCaption({ date }: Entry, book: Book): string {
    const dateText =
      date === today
        ? t('calendar.today')
        : formatter.formatDate(date, 'monthDay');
    return isAllBooks ? `${dateText} · ${book.name}` : dateText;
  }

  return (
    <EntryList
      sections={sections}
      header={<ResultSummary criteria={criteria} summary={results.summary} />}
      getCaption={getCaption}
      hasBookDots={isAllBooks}
      searchText={criteria.words.join(' ')}
      scrollResetKey={JSON.stringify(criteria)}
      onEndReached={results.loadNextPage}
    />
  );
}
