import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { Chip } from '../../components/Chip/Chip';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { BookTagCounts } from '../../database/bookTagCounts';
import { getTagFilter } from '../../domain/searchFilter';
import type { TagCount } from '../../domain/tagInsights';
import { useFormatter } from '../../hooks/useFormatter';
import { getTagLabel } from '../../locales/tagLabel';
import { useAppDispatch } from '../../store/hooks';
import { startSearch } from '../../store/slices/searchSlice';
import { getTagTintName } from '../../styles/tagColors';
import { styles } from './styles';

const MAX_TAG_COUNT = 12;

/** The untagged entries, when there are any, are always the last chip. */
export function MostUsedTags({
  tagCounts,
  startDate,
}: BookTagCounts): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const dispatch = useAppDispatch();
  const visibleCounts = [
    ...tagCounts.filter(row => row.tagName !== null).slice(0, MAX_TAG_COUNT),
    ...tagCounts.filter(row => row.tagName === null),
  ];

  function renderChip({ tagName, entryCount }: TagCount): ReactElement {
    const label = getTagLabel(t, tagName);
    const countText = t('common.entryCount', { count: entryCount });
    return (
      <Chip
        key={label}
        label={label}
        detail={formatNumber(entryCount)}
        tint={getTagTintName(tagName)}
        accessibleName={`${label}, ${countText}`}
        onPress={() => dispatch(startSearch(getTagFilter(tagName)))}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('search.mostUsedTags')}
        detail={
          startDate
            ? t('search.since', { date: formatDate(startDate, 'monthDayYear') })
            : undefined
        }
      />
      <Card style={styles.tagCard}>{visibleCounts.map(renderChip)}</Card>
    </>
  );
}
