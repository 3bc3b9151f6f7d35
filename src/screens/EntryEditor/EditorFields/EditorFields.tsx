import { memo, useRef, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { ScrollView } from 'react-native';
import type { EntryDraft } from '../../../domain/entryDraft';
import { useEditorLayout } from '../useEditorLayout';
import { FrequentTags } from './FrequentTags';
import { NoteField } from './NoteField';
import { RestoredDraftBar } from './RestoredDraftBar';
import { useStyles } from './styles';
import { TagField } from './TagField';

export type TextFieldName = 'note' | 'tags';

interface EditorFieldsProps {
  bookId: string;
  activeField: TextFieldName | null;
  onActivateField: (fieldName: TextFieldName) => void;
  onDismissKeyboard: () => void;
  /** Set while the form shows a restored draft. */
  onDiscardDraft?: () => void;
}

/** The scrolling part of the editor: the note, the tags and the suggestions. */
export const EditorFields = memo(function NoteAndTagFields({
  bookId,
  activeField,
  onActivateField,
  onDismissKeyboard,
  onDiscardDraft,
}: EditorFieldsProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useEditorLayout();
  const { getFieldState } = useFormContext<EntryDraft>();
  const scrollRef = useRef<ScrollView>(null);
  const hasKeypad = activeField === null;

  function scrollToError(): void {
    if (getFieldState('note').invalid) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (getFieldState('tagText').invalid && activeField !== 'tags') {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToError}
      style={hasKeypad && styles.fittedScrollView}
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}>
      {onDiscardDraft && hasKeypad && (
        <RestoredDraftBar onDiscard={onDiscardDraft} />
      )}
      <NoteField
        isActive={activeField === 'note'}
        isJoined={hasKeypad}
        onFocus={() => onActivateField('note')}
        onSubmit={onDismissKeyboard}
      />
      <TagField
        isActive={activeField === 'tags'}
        isJoined={hasKeypad}
        onFocus={() => onActivateField('tags')}
        onSubmit={onDismissKeyboard}
      />
      {activeField !== 'tags' && <FrequentTags bookId={bookId} />}
    </ScrollView>
  );
});
