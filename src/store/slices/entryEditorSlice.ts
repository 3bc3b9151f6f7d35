import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Entry,
  Frequency,
  LocalDate,
  RecurringRule,
} from '../../domain/types';

export type EditorTarget =
  | {
      kind: 'newEntry';
      bookId: string;
      date?: LocalDate;
      frequency?: Frequency;
    }
  | { kind: 'entry'; entry: Entry }
  | { kind: 'recurringRule'; rule: RecurringRule };

export interface EntryEditorState {
  /** Null while the editor is closed. */
  target: EditorTarget | null;
  /** The entry saved last, until a list has highlighted its row. */
  savedEntryId: string | null;
}

const initialState: EntryEditorState = { target: null, savedEntryId: null };

export const entryEditorSlice = createSlice({
  name: 'entryEditor',
  initialState,
  reducers: {
    openEntryEditor(state, action: PayloadAction<EditorTarget>) {
      state.target = action.payload;
    },
    clearSavedEntryId(state) {
      state.savedEntryId = null;
    },
  },
});

export const { openEntryEditor, clearSavedEntryId } = entryEditorSlice.actions;
