import { useLayoutEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createDraft,
  getDraftKey,
  isSameDraft,
  type EditorTarget,
  type EntryDraft,
} from '../../domain/entryDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  discardDraft,
  finishDraft,
  keepDraft,
  type KeptDraft,
} from '../../store/slices/entryEditorSlice';
import { createDraftResolver, type ValidDraft } from './draftResolver';

interface DraftForm {
  form: UseFormReturn<EntryDraft, unknown, ValidDraft>;
  /** True when the form started from a kept draft. */
  isRestored: boolean;
  discardRestoredDraft: () => void;
  /** Closes the editor without keeping the draft. */
  finishEditing: () => void;
}

/** An amount that was typed in another currency is not restored. */
function restoreDraft(
  keptDraft: KeptDraft,
  initialDraft: EntryDraft,
  currency: string,
): EntryDraft {
  return keptDraft.currency === currency
    ? keptDraft.draft
    : { ...keptDraft.draft, amount: initialDraft.amount };
}

/** Owns the form, and hands its draft to the store on close or unmount. */
export function useDraftForm(
  target: EditorTarget,
  currency: string,
  isOpen: boolean,
): DraftForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const draftKey = getDraftKey(target);
  const keptDraft = useAppSelector(
    state => state.entryEditor.keptDrafts[draftKey],
  );
  const [initialDraft] = useState(() => createDraft(target, currency));
  const [isRestored, setIsRestored] = useState(keptDraft !== undefined);

  const form = useForm<EntryDraft, unknown, ValidDraft>({
    defaultValues: keptDraft
      ? restoreDraft(keptDraft, initialDraft, currency)
      : initialDraft,
    resolver: createDraftResolver(t, formatter, currency),
    // Unfinished input such as "5÷0." must not show an error on every key.
    reValidateMode: 'onSubmit',
  });
  const { getValues, reset } = form;

  useLayoutEffect(
    () => () => {
      if (!isOpen) {
        return;
      }
      const draft = getValues();
      dispatch(
        isSameDraft(draft, initialDraft)
          ? discardDraft(draftKey)
          : keepDraft({ draftKey, draft: cloneDraft(draft), currency }),
      );
    },
    [currency, dispatch, draftKey, getValues, initialDraft, isOpen],
  );

  return {
    form,
    isRestored,
    discardRestoredDraft() {
      reset(initialDraft);
      setIsRestored(false);
    },
    finishEditing: () => dispatch(finishDraft(draftKey)),
  };
}

/** The store freezes what it receives, and the form mutates its values. */
function cloneDraft(draft: EntryDraft): EntryDraft {
  return JSON.parse(JSON.stringify(draft));
}
