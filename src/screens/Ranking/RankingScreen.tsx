import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { HeaderTitleRow } from '../../components/GradientHeader/HeaderTitleRow';
import { MonthSwitcher } from '../../components/MonthSwitcher/MonthSwitcher';
import { TabScrollView } from '../../components/TabScrollView/TabScrollView';
import { Transition } from '../../components/Transition/Transition';
import { getPeriodRange, type PeriodUnit } from '../../domain/periods';
import { getTagFilter } from '../../domain/searchFilter';
import type { EntryType } from '../../domain/types';
import { useCurrentBook } from '../../hooks/useBooks';
import { useRankingReport } from '../../hooks/useRankingReport';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { useAppDispatch } from '../../store/hooks';
import { startSearch } from '../../store/slices/searchSlice';
import { RankingEmptyState } from './RankingEmptyState';
import { RankingList } from './RankingList';
import { RankingSkeleton } from './RankingSkeleton';
import { useStyles } from './styles';
import { TotalRow } from './TotalRow';

export function RankingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const book = useCurrentBook();
  const [month, selectMonth] = useSelectedMonth();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [type, setType] = useState<EntryType>('expense');
  const range = getPeriodRange(unit, month);
  const {
    data: report,
    isError,
    refetch,
  } = useRankingReport({ bookId: book.id, type, unit, month });

  function openSearch(tagName: string | null): void {
    dispatch(startSearch({ ...getTagFilter(tagName), range, type }));
    navigation.navigate('Tabs', { screen: 'Search' });
  }

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <LoadErrorState onRetry={refetch} />;
    }
    return report ? (
      <RankingEmptyState type={type} range={range} />
    ) : (
      <RankingSkeleton />
    );
  }

  return (
    <View style={styles.fill}>
      <GradientHeader>
        <HeaderTitleRow
          title={t('common.tabs.Ranking')}
          subtitle={book.name}
          trailing={
            <MonthSwitcher
              month={month}
              onChangeMonth={selectMonth}
              unit={unit}
              onChangeUnit={setUnit}
            />
          }
        />
        <TotalRow
          totalMinor={report?.totalMinor}
          hasError={isError}
          currency={book.currency}
          type={type}
          onChangeType={setType}
        />
      </GradientHeader>
      <Transition kind="monthTransition" value={month} style={styles.fill}>
        {!isError && report && report.tagTotals.length > 0 ? (
          <RankingList
            key={[book.id, type, unit, month].join()}
            report={report}
            currency={book.currency}
            type={type}
            onSelectTag={openSearch}
          />
        ) : (
          <TabScrollView>{renderPlaceholder()}</TabScrollView>
        )}
      </Transition>
    </View>
  );
}
