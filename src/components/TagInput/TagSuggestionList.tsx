import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatTag, validateTagName } from '../../domain/tags';
import { rankTagSuggestions } from '../../domain/tagSuggestions';
import type { Tag } from '../../domain/types';
import { AppText } from '../AppText/AppText';
import { Divider } from '../Card/Card';
import { IconCircle } from '../IconCircle/IconCircle';
import { TagAvatar } from '../TagAvatar/TagAvatar';
import { SUGGESTION_TEXT_INSET, useStyles } from './styles';

interface TagSuggestionListProps {
  tags: Tag[];
  /** The normalized word being typed. Empty lists the most used tags. */
  query: string;
  excludedNames: string[];
  onSelect: (tagName: string) => void;
  /** Adds a "Create" row for a `query` that is not a tag yet. */
  canCreate?: boolean;
}

interface SuggestionRowProps {
  tag: Tag;
  query: string;
  onPress: () => void;
}

const MAX_SUGGESTION_COUNT = 5;

export function TagSuggestionList({
  tags,
  query,
  excludedNames,
  onSelect,
  canCreate = false,
}: TagSuggestionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const suggestedTags = rankTagSuggestions(tags, query)
    .filter(tag => !excludedNames.includes(tag.name))
    .slice(0, MAX_SUGGESTION_COUNT);
  const hasCreateRow =
    canCreate &&
    validateTagName(query) === null &&
    !excludedNames.includes(query) &&
    !tags.some(tag => tag.name === query);
  return (
    <View>
      {suggestedTags.map((tag, index) => (
        <View key={tag.name}>
          <SuggestionRow
            tag={tag}
            query={query}
            onPress={() => onSelect(tag.name)}
          />
          {(hasCreateRow || index < suggestedTags.length - 1) && (
            <Divider inset={SUGGESTION_TEXT_INSET} />
          )}
        </View>
      ))}
      {hasCreateRow && (
        <Pressable
          role="button"
          onPress={() => onSelect(query)}
          style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}>
          <IconCircle tint="neutral" icon="plus" />
          <AppText style={styles.rowTitle}>
            {t('editor.createTag', { tag: formatTag(query) })}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

function SuggestionRow({
  tag,
  query,
  onPress,
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const matchedPrefix = tag.name.startsWith(query) ? query : '';
  const usageText = t('common.usageCount', { count: tag.usageCount });
  return (
    <Pressable
      role="button"
      aria-label={`${formatTag(tag.name)}, ${usageText}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}>
      <TagAvatar tagName={tag.name} diameter={32} />
      <AppText
        color={matchedPrefix === '' ? 'onSurface' : 'onSurfaceVariant'}
        style={styles.rowTitle}>
        <AppText variant="bodyStrong">{formatTag(matchedPrefix)}</AppText>
        {tag.name.slice(matchedPrefix.length)}
      </AppText>
      <AppText variant="label" color="onSurfaceVariant">
        {usageText}
      </AppText>
    </Pressable>
  );
}
