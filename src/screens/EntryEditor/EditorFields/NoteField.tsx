import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../../components/Card/Card';
import { FieldError } from '../../../components/FieldError/FieldError';
import { Icon } from '../../../components/Icon/Icon';
import { AppTextInput } from '../../../components/TextField/TextField';
import type { EntryDraft } from '../../../domain/entryDraft';
import { countCodePoints, MAX_NOTE_LENGTH } from '../../../domain/text';
import { useScreenMetrics, type ScreenMetrics } from '../../../styles/layout';
import { estimateTextWidth } from '../../../styles/textWidth';
import { typography } from '../../../styles/tokens';
import type { EditorFieldProps } from './fieldProps';
import { LimitCounter } from './LimitCounter';
import { TEXT_INSET, useStyles } from './styles';

/** The screen margins, padding, icon and counter beside the text. */
const FRAME_WIDTH = 130;

/** A longer note scrolls inside the field, so its caret stays on screen. */
function getRowCount(note: string, metrics: ScreenMetrics): number {
  const fontSize = typography.body.fontSize * metrics.fontScale;
  const rowWidth = metrics.width - FRAME_WIDTH;
  const wrapCount = Math.floor(estimateTextWidth(note, fontSize) / rowWidth);
  return Math.min(
    note.split('\n').length + wrapCount,
    metrics.isLargeText ? 2 : 3,
  );
}

export function NoteField({
  isActive,
  isJoined,
  onFocus,
  onSubmit,
}: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const metrics = useScreenMetrics();
  const { control, clearErrors } = useFormContext<EntryDraft>();
  const { field, fieldState } = useController({ control, name: 'note' });
  const rowCount = getRowCount(field.value, metrics);
  const errorMessage = fieldState.error?.message;

  function changeNote(note: string): void {
    field.onChange(note);
    clearErrors('note');
  }

  return (
    <View
      style={[
        styles.noteFrame,
        isJoined && styles.joinedNoteFrame,
        isActive && styles.activeNoteFrame,
        fieldState.invalid && !isJoined && styles.invalidNoteFrame,
      ]}>
      <View style={[styles.noteRow, isActive && styles.activeNoteRow]}>
        <View style={styles.noteIcon}>
          <Icon
            name="text"
            color={isActive ? 'onSurface' : 'onSurfaceVariant'}
          />
        </View>
        <AppTextInput
          label={t('editor.note')}
          placeholder={t('editor.notePlaceholder')}
          defaultValue={field.value}
          onChangeText={changeNote}
          onFocus={() => onFocus()}
          onSubmitEditing={() => onSubmit()}
          multiline
          numberOfLines={rowCount}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={[styles.noteInput, rowCount > 1 && styles.multiRowNoteInput]}
        />
        <LimitCounter
          count={countCodePoints(field.value)}
          limit={MAX_NOTE_LENGTH}
        />
      </View>
      {errorMessage !== undefined && (
        <FieldError message={errorMessage} style={styles.noteError} />
      )}
      {isJoined && <Divider inset={TEXT_INSET} />}
    </View>
  );
}
