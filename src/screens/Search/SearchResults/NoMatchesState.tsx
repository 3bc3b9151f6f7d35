import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Icon } from '../../../components/Icon/Icon';
import type { SearchCriteria } from '../../../domain/search';
import { EMPTY_FILTER } from '../../../domain/searchFilter';
import { formatTag } from '../../../domain/tags';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBooks } from '../../../hooks/useBooks';
import { useAppDispatch } from '../../../store/hooks';
import { startSearch } from '../../../store/slices/searchSlice';
import { getTagTintName } from '../../../styles/tagColors';
import { useStyles } from './styles';

function SearchIllustration({
  tagNames,
}: {
  tagNames: string[];
}): ReactElement {
  const styles = useStyles();
  const badgeStyles = [styles.firstBadge, styles.secondBadge];
  return (
    <View style={styles.disc}>
      <Icon name="magnify" size={72} />
      {tagNames.slice(0, badgeStyles.length).map((name, index) => (
        <View key={name} style={[styles.badge, badgeStyles[index]]}>
          <Badge label={formatTag(name)} tint={getTagTintName(name)} />
        </View>
      ))}
    </View>
  );
}

export function NoMatchesState({
  criteria,
}: {
  criteria: SearchCriteria;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasOtherBooks = useBooks().length > 1 && criteria.bookId !== null;
  const hintSentences = [
    criteria.tagNames.length > 1 && t('search.allTagsHint'),
    hasOtherBooks ? t('search.allBooksHint') : t('search.fewerFiltersHint'),
  ].filter(Boolean);
  useAnnouncement(t('search.noMatches'));
  return (
    <EmptyState
      illustration={<SearchIllustration tagNames={criteria.tagNames} />}
      title={t('search.noMatches')}
      hint={hintSentences.join('\n')}
      action={{
        label: t('search.clearFilters'),
        onPress: () => dispatch(startSearch(EMPTY_FILTER)),
      }}
    />
  );
}
