import { useCallback, useState, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { applyAmountKey, type AmountKey } from '../../domain/amountExpression';
import type { EditorTarget, EntryDraft } from '../../domain/entryDraft';
import type { Book } from '../../domain/types';
import { useActiveField } from '../../hooks/useActiveField';
import { usePlatform } from '../../hooks/useServiceContext';
import { useShake } from '../../styles/animation';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { DeleteRuleDialog } from './DeleteRuleDialog';
import { EditorFields, type TextFieldName } from './EditorFields/EditorFields';
import { EditorFooter } from './EditorFooter';
import { AmountPanel } from './EditorHeader/AmountPanel';
import { EditorHeader } from './EditorHeader/EditorHeader';
import { styles } from './styles';
import { useDraftForm } from './useDraftForm';
import { useIsSavingDraft, useSaveDraft } from './useSaveDraft';

interface EntryFormProps {
  target: EditorTarget;
  book: Book;
  isOpen: boolean;
  dragGesture: PanGesture;
  isDayListFocused: () => boolean;
  onClose: () => void;
}

/** Each child subscribes to its own fields; a key press skips this component. */
export function EntryForm({
  target,
  book,
  isOpen,
  dragGesture,
  isDayListFocused,
  onClose,
}: EntryFormProps): ReactElement {
  const { device } = usePlatform();
  const { shakeStyle, startShake } = useShake();
  const { activeField, activateField, dismissKeyboard } =
    useActiveField<TextFieldName>();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { form, isRestored, discardRestoredDraft, finishEditing } =
    useDraftForm(target, book.currency, isOpen);
  const isSaving = useIsSavingDraft();
  const saveMutation = useSaveDraft({
    target,
    book,
    isDayListFocused,
    onSuccess: finishEditing,
    onError: dismissKeyboard,
  });

  const { clearErrors, getValues, setValue } = form;
  const pressAmountKey = useCallback(
    (key: AmountKey) => {
      setValue(
        'amount',
        applyAmountKey(getValues('amount'), key, book.currency),
      );
      clearErrors('amount');
    },
    [book.currency, clearErrors, getValues, setValue],
  );

  function revealErrors(errors: FieldErrors<EntryDraft>): void {
    if (errors.amount) {
      dismissKeyboard();
      startShake();
    }
  }

  function submitDraft(): void {
    device.triggerHaptic();
    form.handleSubmit(draft => saveMutation.mutate(draft), revealErrors)();
  }

  const dialogProps = {
    book,
    onDeleted: finishEditing,
    onCancel: () => setIsConfirmingDelete(false),
  };
  return (
    <FormProvider {...form}>
      <View style={[styles.form, isSaving && styles.inertForm]}>
        <EditorHeader
          target={target}
          book={book}
          isCollapsed={activeField !== null}
          isSaving={isSaving}
          dragGesture={dragGesture}
          onClose={onClose}
          onExpand={dismissKeyboard}
          onSave={submitDraft}>
          <AmountPanel
            target={target}
            book={book}
            shakeStyle={shakeStyle}
            onKeyPress={pressAmountKey}
          />
        </EditorHeader>
        <EditorFields
          // The text inputs are uncontrolled, so a discard remounts them.
          key={String(isRestored)}
          bookId={book.id}
          activeField={activeField}
          onActivateField={activateField}
          onDismissKeyboard={dismissKeyboard}
          onDiscardDraft={isRestored ? discardRestoredDraft : undefined}
        />
        {activeField === null && (
          <EditorFooter
            currency={book.currency}
            isSaving={isSaving}
            saveError={saveMutation.error}
            canDelete={target.kind !== 'newEntry'}
            onKeyPress={pressAmountKey}
            onDelete={() => setIsConfirmingDelete(true)}
            onSave={submitDraft}
          />
        )}
      </View>
      {isOpen && isConfirmingDelete && target.kind === 'entry' && (
        <DeleteEntryDialog entry={target.entry} {...dialogProps} />
      )}
      {isOpen && isConfirmingDelete && target.kind === 'recurringRule' && (
        <DeleteRuleDialog rule={target.rule} {...dialogProps} />
      )}
    </FormProvider>
  );
}
