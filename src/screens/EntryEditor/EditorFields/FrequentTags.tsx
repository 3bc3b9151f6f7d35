import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle/IconCircle';
import { TagChip } from '../../../components/TagChip/TagChip';
import { getTagTextErrorMessage } from '../../../components/TagInput/tagTextErrorMessage';
import type { EntryDraft } from '../../../domain/entryDraft';
import { formatTag, MAX_TAGS_PER_ENTRY } from '../../../domain/tags';
import { appendTagText, mergeTagNames } from '../../../domain/tagText';
import { useFrequentTagNames } from '../../../hooks/useFrequentTagNames';
import { getTagTintName } from '../../../styles/tagColors';
import { size } from '../../../styles/tokens';
import { useEditorLayout } from '../useEditorLayout';
import { useStyles } from './styles';
import { useDraftTags } from './useDraftTags';

const ROW_LENGTH = 3;
const SUGGESTION_COUNT = 2 * ROW_LENGTH;

const STARTER_TAG_KEYS = {
  expense: [
    'groceries',
    'coffee',
    'dining',
    'transport',
    'bills',
    'rent',
    'friends',
  ],
  income: ['salary', 'freelance', 'gifts'],
} as const;

/** The most used tags of the draft's type, followed by the starter tags. */
function useSuggestedTagNames(bookId: string): string[] {
  const { t } = useTranslation();
  const type = useWatch<EntryDraft, 'type'>({ name: 'type' });
  const { data: frequentNames = [], isPending } = useFrequentTagNames(
    bookId,
    type,
    SUGGESTION_COUNT + MAX_TAGS_PER_ENTRY,
  );
  const starterNames = STARTER_TAG_KEYS[type].map(key =>
    t(`common.starterTags.${key}`),
  );
  return isPending ? [] : mergeTagNames(frequentNames, starterNames);
}

/** Tags that are one tap away. Rows that do not fit scroll sideways. */
export function FrequentTags({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isShort } = useEditorLayout();
  const { setError } = useFormContext<EntryDraft>();
  const [tagNames, setTagNames] = useDraftTags();
  const suggestedNames = useSuggestedTagNames(bookId)
    .filter(name => !tagNames.includes(name))
    .slice(0, SUGGESTION_COUNT);
  const rows = isCompact
    ? [suggestedNames]
    : [suggestedNames.slice(0, ROW_LENGTH), suggestedNames.slice(ROW_LENGTH)];

  function addTag(name: string): void {
    const result = appendTagText(tagNames, name);
    if (result.error) {
      setError('tagText', { message: getTagTextErrorMessage(t, result.error) });
    } else {
      setTagNames(result.tagNames);
    }
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.suggestions, isShort && styles.shortSuggestions]}
      contentContainerStyle={styles.suggestionRows}>
      {rows.map((names, rowIndex) => (
        <View key={rowIndex} style={styles.suggestionRow}>
          {names.map(name => (
            <TagChip
              key={name}
              tagName={name}
              accessibleName={t('editor.addNamedTag', { tag: formatTag(name) })}
              isOutlined
              leading={
                <IconCircle
                  icon="plus"
                  tint={getTagTintName(name)}
                  diameter={size.iconMedium}
                />
              }
              onPress={() => addTag(name)}
              style={names.length >= ROW_LENGTH && styles.stretchedChip}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}
