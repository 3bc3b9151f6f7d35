import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import { formatTag } from '../../domain/tags';
import {
  appendTagText,
  endsWithTagSeparator,
  splitLastWord,
  type TagTextError,
} from '../../domain/tagText';
import type { Tag } from '../../domain/types';
import { FieldError } from '../FieldError/FieldError';
import { TagChip } from '../TagChip/TagChip';
import { ChipField } from './ChipField';
import { useStyles } from './styles';
import { TagSuggestionList } from './TagSuggestionList';
import { getTagTextErrorMessage } from './tagTextErrorMessage';

interface TagInputProps {
  tagNames: string[];
  onChangeTagNames: (tagNames: string[]) => void;
  /**
   * The text that is not a tag yet; pass it to `appendTagText` on save. After
   * mount, it must only mirror `onChangeText`.
   */
  text: string;
  onChangeText: (text: string) => void;
  /** The tags to suggest. */
  existingTags: Tag[];
  /** Shows the focus border and the suggestions. See `useActiveField`. */
  isActive: boolean;
  autoFocus?: boolean;
  onFocus?: () => void;
  /** Called when the return key has committed the text. */
  onSubmit: () => void;
  placeholder?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  fieldStyle?: StyleProp<ViewStyle>;
}

/** A space, a comma or the return key turns the typed text into tags. */
export function TagInput({
  tagNames,
  onChangeTagNames,
  text,
  onChangeText,
  existingTags,
  isActive,
  autoFocus,
  onFocus,
  onSubmit,
  placeholder,
  errorMessage,
  trailing,
  fieldStyle,
}: TagInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [commitError, setCommitError] = useState<TagTextError | null>(null);
  const [commitCount, setCommitCount] = useState(0);
  const message = commitError
    ? getTagTextErrorMessage(t, commitError)
    : errorMessage;

  // Inside `onChangeText`, `clear()` sends a stale event count and is ignored.
  useLayoutEffect(() => {
    if (commitCount > 0) {
      inputRef.current?.clear();
    }
  }, [commitCount]);

  /** Returns false, and leaves the field as it is, for invalid `tagText`. */
  function commitText(tagText: string): boolean {
    const result = appendTagText(tagNames, tagText);
    setCommitError(result.error);
    if (result.error) {
      return false;
    }
    setCommitCount(count => count + 1);
    onChangeText('');
    onChangeTagNames(result.tagNames);
    return true;
  }

  function changeText(newText: string): void {
    setCommitError(null);
    onChangeText(newText);
    if (endsWithTagSeparator(newText)) {
      commitText(newText);
    }
  }

  function submitText(): void {
    if (commitText(text)) {
      onSubmit();
    }
  }

  function removeTag(tagName: string): void {
    setCommitError(null);
    onChangeTagNames(tagNames.filter(name => name !== tagName));
  }

  const { precedingText, lastWord } = splitLastWord(text);
  return (
    <View>
      <ChipField
        ref={inputRef}
        label={t('editor.addTag')}
        placeholder={placeholder ?? t('editor.addTag')}
        icon="pound"
        iconColor={isActive ? 'onSurface' : 'onSurfaceVariant'}
        chips={tagNames.map(name => (
          <TagChip
            key={name}
            tagName={name}
            trailingIcon="close"
            accessibleName={t('editor.removeTag', { tag: formatTag(name) })}
            onPress={() => removeTag(name)}
          />
        ))}
        trailing={trailing}
        defaultValue={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        onFocus={() => onFocus?.()}
        onSubmitEditing={submitText}
        enterKeyHint="done"
        submitBehavior="submit"
        fieldStyle={[
          styles.frame,
          fieldStyle,
          isActive && styles.activeFrame,
          message !== undefined && styles.invalidFrame,
        ]}
      />
      {message !== undefined && <FieldError message={message} />}
      {isActive && (
        <View style={styles.suggestions}>
          <TagSuggestionList
            tags={existingTags}
            query={lastWord}
            excludedNames={tagNames}
            canCreate
            onSelect={name => commitText(`${precedingText} ${name}`)}
          />
        </View>
      )}
    </View>
  );
}
