import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { EntryList } from '../../components/EntryList/EntryList';
import { useDaySections } from '../../components/EntryList/useDaySections';
import type { EntryListHandle } from '../../components/EntryList/useListHandle';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { Transition } from '../../components/Transition/Transition';
import { getMonthKey } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useCurrentBook } from '../../hooks/useBooks';
import { useDayTotals } from '../../hooks/useDayTotals';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useMonthEntries } from '../../hooks/useMonthEntries';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { useRetryFailedQueries } from '../../hooks/useRetryFailedQueries';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedDate } from '../../store/slices/calendarSlice';
import { CalendarHeader } from './CalendarHeader';
import { HeatGrid } from './HeatGrid';
import { useStyles } from './styles';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const listRef = useRef<EntryListHandle>(null);
  const openNewEntry = useOpenNewEntry();
  const retryFailedQueries = useRetryFailedQueries();
  const book = useCurrentBook();
  const date = useFocusedSelector(state => state.calendar.selectedDate);
  const month = getMonthKey(date);
  const entriesQuery = useMonthEntries(book.id, month);
  const totalsQuery = useDayTotals(book.id, month);

  const hasError = entriesQuery.isError || totalsQuery.isError;
  const dayTotals = hasError ? undefined : totalsQuery.data;
  const dayEntries = useMemo(
    () => entriesQuery.data?.filter(entry => entry.date === date),
    [date, entriesQuery.data],
  );
  const sections = useDaySections(dayEntries, dayTotals, book.currency);

  const selectDate = useCallback(
    (newDate: LocalDate) => {
      dispatch(setSelectedDate(newDate));
      listRef.current?.scrollToFirstRow();
    },
    [dispatch],
  );

  function renderEmptyList(): ReactElement {
    if (hasError) {
      return <LoadErrorState onRetry={retryFailedQueries} />;
    }
    if (!dayEntries || !dayTotals) {
      return <SkeletonList rowCount={2} style={styles.skeleton} />;
    }
    return (
      <EmptyState
        title={t('calendar.emptyDay')}
        action={{
          label: t('common.addEntry'),
          icon: 'plus',
          isCompact: true,
          onPress: () => openNewEntry({ date }),
        }}
      />
    );
  }

  return (
    <>
      <CalendarHeader book={book} />
      <Transition kind="monthTransition" value={month} style={styles.content}>
        <EntryList
          ref={listRef}
          sections={sections}
          scrollResetKey={month}
          header={
            <HeatGrid
              selectedDate={date}
              dayTotals={dayTotals ?? []}
              currency={book.currency}
              onSelect={selectDate}
            />
          }
          empty={renderEmptyList()}
        />
      </Transition>
    </>
  );
}
