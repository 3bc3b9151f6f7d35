import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startSearch } from '../../store/slices/searchSlice';
import { getRangeLabel, getTermsLabel } from './filterLabels';

export function RecentSearches(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const dispatch = useAppDispatch();
  const recentFilters = useAppSelector(state => state.search.recentFilters);
  if (recentFilters.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('search.recentSearches')}>
      {recentFilters.map((filter, index) => (
        <ListRow
          key={index}
          leading={<IconCircle icon="history" tint="neutral" />}
          title={getTermsLabel(t, filter)}
          subtitle={[
            getRangeLabel(t, formatter, filter.range, today),
            filter.type && t(`common.totals.${filter.type}`),
            filter.isAllBooks && t('common.allBooks'),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => dispatch(startSearch(filter))}
        />
      ))}
    </RowGroup>
  );
}
