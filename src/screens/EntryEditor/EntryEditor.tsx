import { useState, type ReactElement } from 'react';
import { getTargetBookId } from '../../domain/entryDraft';
import { useBooks } from '../../hooks/useBooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  closeEntryEditor,
  finishSheetClose,
} from '../../store/slices/entryEditorSlice';
import { EditorSheet } from './EditorSheet/EditorSheet';
import { EntryForm } from './EntryForm';
import { useIsSavingDraft } from './useSaveDraft';

interface EntryEditorProps {
  /** Tells whether the screen behind the editor will show a saved row. */
  isDayListFocused: () => boolean;
}

/** The sheet is a native Modal, which would stay above the lock screen. */
export function EntryEditor(props: EntryEditorProps): ReactElement | null {
  const isLocked = useAppSelector(state => state.lock.isLocked);
  return isLocked ? null : <UnlockedEntryEditor {...props} />;
}

function UnlockedEntryEditor({
  isDayListFocused,
}: EntryEditorProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const books = useBooks();
  const isSaving = useIsSavingDraft();
  const openTarget = useAppSelector(state => state.entryEditor.target);
  const openCount = useAppSelector(state => state.entryEditor.openCount);

  // The last target stays on screen until the sheet has slid out.
  const [target, setTarget] = useState(openTarget);
  if (openTarget && openTarget !== target) {
    setTarget(openTarget);
  }
  const book = target && books.find(({ id }) => id === getTargetBookId(target));
  if (!target || !book) {
    return null;
  }

  function closeUnlessSaving(): void {
    if (!isSaving) {
      dispatch(closeEntryEditor());
    }
  }

  function unmountSheet(): void {
    setTarget(null);
    dispatch(finishSheetClose());
  }

  const isOpen = openTarget !== null;
  return (
    <EditorSheet
      targetKind={target.kind}
      isOpen={isOpen}
      onClose={closeUnlessSaving}
      onClosed={unmountSheet}
      renderContent={dragGesture => (
        <EntryForm
          key={openCount}
          target={target}
          book={book}
          isOpen={isOpen}
          dragGesture={dragGesture}
          isDayListFocused={isDayListFocused}
          onClose={closeUnlessSaving}
        />
      )}
    />
  );
}
