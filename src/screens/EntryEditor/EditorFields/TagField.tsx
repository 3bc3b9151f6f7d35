import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TagInput } from '../../../components/TagInput/TagInput';
import type { EntryDraft } from '../../../domain/entryDraft';
import { MAX_TAGS_PER_ENTRY } from '../../../domain/tags';
import { useTags } from '../../../hooks/useTags';
import { useScreenMetrics } from '../../../styles/layout';
import type { EditorFieldProps } from './fieldProps';
import { LimitCounter } from './LimitCounter';
import { useStyles } from './styles';
import { useDraftTags } from './useDraftTags';

export function TagField({
  isActive,
  isJoined,
  onFocus,
  onSubmit,
}: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenMetrics();
  const { control, clearErrors } = useFormContext<EntryDraft>();
  const { field, fieldState } = useController({ control, name: 'tagText' });
  const [tagNames, setTagNames] = useDraftTags();
  // Counting every tag's uses grows with the history, so it waits for focus.
  const { data: existingTags = [] } = useTags(isActive);

  function changeText(text: string): void {
    field.onChange(text);
    clearErrors('tagText');
  }

  const hasHint = tagNames.length === 0 && !isLargeText;
  return (
    <TagInput
      tagNames={tagNames}
      onChangeTagNames={setTagNames}
      text={field.value}
      onChangeText={changeText}
      existingTags={existingTags}
      isActive={isActive}
      onFocus={onFocus}
      onSubmit={onSubmit}
      placeholder={
        hasHint && !isActive ? t('editor.tagPlaceholder') : undefined
      }
      errorMessage={fieldState.error?.message}
      trailing={
        isActive && (
          <LimitCounter count={tagNames.length} limit={MAX_TAGS_PER_ENTRY} />
        )
      }
      fieldStyle={isJoined && styles.joinedTagFrame}
    />
  );
}
