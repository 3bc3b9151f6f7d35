import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { TagChip } from '../../components/TagChip/TagChip';
import {
  completeTag,
  getTagQuery,
  type SearchFilter,
} from '../../domain/searchFilter';
import { formatTag } from '../../domain/tags';
import { rankTagSuggestions } from '../../domain/tagSuggestions';
import { useTags } from '../../hooks/useTags';
import { useAppDispatch } from '../../store/hooks';
import { updateSearch } from '../../store/slices/searchSlice';
import { styles } from './styles';

const MAX_SUGGESTION_COUNT = 6;

/** Offers the tags that complete the word being typed. */
export function TagSuggestionRow({
  filter,
}: {
  filter: SearchFilter;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: tags = [] } = useTags();
  const query = getTagQuery(filter.text);
  const selectedNames = [...filter.tagNames, ...filter.excludedTagNames];
  const candidates = tags.filter(
    tag => tag.usageCount > 0 && !selectedNames.includes(tag.name),
  );
  const suggestions =
    query === null ? [] : rankTagSuggestions(candidates, query);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.suggestionRow}
      contentContainerStyle={styles.suggestions}>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ name }) => (
        <TagChip
          key={name}
          tagName={name}
          isOutlined
          trailingIcon="plus"
          accessibleName={t('search.addTag', { tag: formatTag(name) })}
          onPress={() => dispatch(updateSearch(completeTag(filter, name)))}
        />
      ))}
    </ScrollView>
  );
}
