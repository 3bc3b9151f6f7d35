import { TEST_BOOK } from '../../../test/builders';
import {
  createDraft,
  getDraftKey,
  getDraftTagNames,
} from '../../domain/entryDraft';
import { applyTagChange, resetLedgerState } from '../events';
import {
  entryEditorSlice,
  finishDraft,
  keepDraft,
  openEntryEditor,
} from './entryEditorSlice';

const target = { kind: 'newEntry', bookId: TEST_BOOK.id };
const draftKey = getDraftKey(target);

function getDraftAfterAction(draftFields, action) {
  const draft = { ...createDraft(target, 'USD'), ...draftFields };
  const { reducer } = entryEditorSlice;
  const state = reducer(
    undefined,
    keepDraft({ draftKey, draft, currency: 'USD' }),
  );
  return reducer(state, action).keptDrafts[draftKey]?.draft;
}

it.each([
  ['rename', 'espresso', ['espresso', 'coffee']],
  ['merge', 'coffee', ['coffee']],
  ['delete', null, ['coffee']],
])('applies a tag %s to a kept draft', (_title, newName, expectedNames) => {
  const draft = getDraftAfterAction(
    { tagNames: ['cafe', 'coffee'] },
    applyTagChange({ oldName: 'cafe', newName }),
  );

  expect(getDraftTagNames(draft)).toEqual(expectedNames);
});

it('renames a tag that came from the note', () => {
  const draft = getDraftAfterAction(
    { note: 'Latte #cafe' },
    applyTagChange({ oldName: 'cafe', newName: 'coffee' }),
  );

  expect(getDraftTagNames(draft)).toEqual(['coffee']);
});

it('drops kept drafts after a restore', () => {
  expect(
    getDraftAfterAction({ note: 'Latte' }, resetLedgerState()),
  ).toBeUndefined();
});

it('gives a kept draft the frequency that the editor opens with', () => {
  const draft = getDraftAfterAction(
    { note: 'Rent' },
    openEntryEditor({ ...target, frequency: 'monthly' }),
  );

  expect(draft.frequency).toBe('monthly');
});

it('ignores the draft that a form hands over after its save', () => {
  const draft = { ...createDraft(target, 'USD'), note: 'Saved' };

  const state = [
    openEntryEditor(target),
    finishDraft(draftKey),
    keepDraft({ draftKey, draft, currency: 'USD' }),
  ].reduce(entryEditorSlice.reducer, undefined);

  expect(state.keptDrafts).toEqual({});
});
