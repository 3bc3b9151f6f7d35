import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  getDraftKey,
  getDraftTagNames,
  isBlankDraft,
  type EditorTarget,
  type EntryDraft,
} from '../../domain/entryDraft';
import { extractNoteTags } from '../../domain/tagText';
import { applyTagChange, replaceTagName, resetLedgerState } from '../events';

export interface KeptDraft {
  draft: EntryDraft;
  /** The book's currency when the amount was typed. */
  currency: string;
}

interface EntryEditorState {
  /** Null while the editor is closed. */
  target: EditorTarget | null;
  /** True from an open until the sheet has slid out. */
  isSheetVisible: boolean;
  /** Increases on every open, which gives each one its own form state. */
  openCount: number;
  /** True from a save or a delete until the next open. */
  isFinished: boolean;
  /** Unsaved drafts by `getDraftKey`. */
  keptDrafts: Partial<Record<string, KeptDraft>>;
  /** The entry saved last, whose row the lists highlight. */
  savedEntryId: string | null;
}

const initialState: EntryEditorState = {
  target: null,
  isSheetVisible: false,
  openCount: 0,
  isFinished: false,
  keptDrafts: {},
  savedEntryId: null,
};

function isOpenOn(state: EntryEditorState, draftKey: string): boolean {
  return state.target !== null && getDraftKey(state.target) === draftKey;
}

export const entryEditorSlice = createSlice({
  name: 'entryEditor',
  initialState,
  reducers: {
    openEntryEditor(state, { payload: target }: PayloadAction<EditorTarget>) {
      const draftKey = getDraftKey(target);
      if (isOpenOn(state, draftKey)) {
        return;
      }
      state.target = target;
      state.isSheetVisible = true;
      state.openCount += 1;
      state.isFinished = false;
      state.savedEntryId = null;
      const keptDraft = state.keptDrafts[draftKey];
      if (keptDraft && target.kind === 'newEntry' && target.frequency) {
        keptDraft.draft.frequency ??= target.frequency;
      }
    },
    closeEntryEditor(state) {
      state.target = null;
    },
    finishSheetClose(state) {
      state.isSheetVisible = false;
    },
    /** A blank draft is kept through a lock, but not after a close. */
    keepDraft(state, action: PayloadAction<KeptDraft & { draftKey: string }>) {
      const { draftKey, ...keptDraft } = action.payload;
      const isNeeded =
        isOpenOn(state, draftKey) || !isBlankDraft(keptDraft.draft);
      if (isNeeded && !state.isFinished) {
        state.keptDrafts[draftKey] = keptDraft;
      } else {
        delete state.keptDrafts[draftKey];
      }
    },
    discardDraft(state, { payload: draftKey }: PayloadAction<string>) {
      delete state.keptDrafts[draftKey];
    },
    /** Dispatched after the draft's entry or rule was saved or deleted. */
    finishDraft(state, { payload: draftKey }: PayloadAction<string>) {
      delete state.keptDrafts[draftKey];
      if (isOpenOn(state, draftKey)) {
        state.target = null;
        state.isFinished = true;
      }
    },
    setSavedEntryId(state, action: PayloadAction<string>) {
      state.savedEntryId = action.payload;
    },
    clearSavedEntryId(state) {
      state.savedEntryId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(applyTagChange, (state, { payload: change }) => {
        for (const keptDraft of Object.values(state.keptDrafts)) {
          if (keptDraft) {
            const { draft } = keptDraft;
            draft.tagNames = replaceTagName(getDraftTagNames(draft), change);
            draft.consumedNoteTags = extractNoteTags(draft.note);
          }
        }
      })
      .addCase(resetLedgerState, ({ openCount }) => ({
        ...initialState,
        openCount,
      })),
});

export const {
  openEntryEditor,
  closeEntryEditor,
  finishSheetClose,
  keepDraft,
  discardDraft,
  finishDraft,
  setSavedEntryId,
  clearSavedEntryId,
} = entryEditorSlice.actions;
