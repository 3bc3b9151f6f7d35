import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { HeaderScrollProps } from '../../components/CollapsingHeader/CollapsingHeader';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { EntryList } from '../../components/EntryList/EntryList';
import { useDaySections } from '../../components/EntryList/useDaySections';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import type { Book, MonthKey } from '../../domain/types';
import { useDayTotals } from '../../hooks/useDayTotals';
import { useMonthEntries } from '../../hooks/useMonthEntries';
import { useMonthTotals } from '../../hooks/useMonthTotals';
import { useRetryFailedQueries } from '../../hooks/useRetryFailedQueries';
import { BudgetProgressPills } from '../Budgets/BudgetProgressPills';
import { EmptyMonth } from './EmptyMonth';
import { useStyles } from './styles';

interface MonthEntryListProps extends HeaderScrollProps {
  book: Book;
  month: MonthKey;
}

export function MonthEntryList({
  book,
  month,
  onScroll,
  expandedHeight,
  collapsedHeight,
}: MonthEntryListProps): ReactElement {
  const styles = useStyles();
  const retryFailedQueries = useRetryFailedQueries();
  const entriesQuery = useMonthEntries(book.id, month);
  const dayTotalsQuery = useDayTotals(book.id, month);
  // The header has no room for an error, so its failed query is reported here.
  const totalsQuery = useMonthTotals(book.id, month);
  const hasError =
    entriesQuery.isError || dayTotalsQuery.isError || totalsQuery.isError;
  const sections = useDaySections(
    hasError ? undefined : entriesQuery.data,
    dayTotalsQuery.data,
    book.currency,
  );

  function renderPlaceholder(): ReactElement {
    if (hasError) {
      return <LoadErrorState onRetry={retryFailedQueries} />;
    }
    if (entriesQuery.data?.length === 0) {
      return <EmptyMonth key={book.id} book={book} />;
    }
    return <SkeletonList rowCount={5} style={styles.listSkeleton} />;
  }

  return (
    <EntryList
      sections={sections}
      header={
        <View style={{ paddingTop: expandedHeight }}>
          <BudgetProgressPills />
        </View>
      }
      empty={renderPlaceholder()}
      scrollResetKey={`${book.id} ${month}`}
      topInset={collapsedHeight}
      onScroll={onScroll}
    />
  );
}
