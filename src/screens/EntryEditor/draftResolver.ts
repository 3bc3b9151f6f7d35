import type { TFunction } from 'i18next';
import type { FieldErrors, Resolver, ResolverResult } from 'react-hook-form';
import { getAmountErrorMessage } from '../../components/AmountInput/amountDisplay';
import { getTagTextErrorMessage } from '../../components/TagInput/tagTextErrorMessage';
import { evaluateAmount } from '../../domain/amountExpression';
import { getDraftTagNames, type EntryDraft } from '../../domain/entryDraft';
import { appendTagText } from '../../domain/tagText';
import { countCodePoints, MAX_NOTE_LENGTH } from '../../domain/text';
import type { NumberFormatter } from '../../locales/numberFormatter';

/** A draft with its amount evaluated and its tags collected from all fields. */
export interface ValidDraft extends Pick<
  EntryDraft,
  'id' | 'type' | 'date' | 'frequency' | 'note' | 'tagNames'
> {
  amountMinor: number;
}

export function createDraftResolver(
  t: TFunction,
  formatter: NumberFormatter,
  currency: string,
): Resolver<EntryDraft, unknown, ValidDraft> {
  return (draft): ResolverResult<EntryDraft, ValidDraft> => {
    const { amountMinor, error: amountError } = evaluateAmount(
      draft.amount,
      currency,
    );
    const { tagNames, error: tagError } = appendTagText(
      getDraftTagNames(draft),
      draft.tagText,
    );
    const note = draft.note.trim();

    const errors: FieldErrors<EntryDraft> = {};
    if (amountError) {
      const message = getAmountErrorMessage(
        t,
        formatter,
        amountError,
        currency,
      );
      errors.amount = { type: amountError, message };
    }
    if (countCodePoints(note) > MAX_NOTE_LENGTH) {
      const message = t('editor.noteTooLong', { maxLength: MAX_NOTE_LENGTH });
      errors.note = { type: 'maxLength', message };
    }
    if (tagError) {
      const message = getTagTextErrorMessage(t, tagError);
      errors.tagText = { type: tagError.reason, message };
    }
    if (Object.keys(errors).length > 0) {
      return { values: {}, errors };
    }
    const { id, type, date, frequency } = draft;
    return {
      values: { id, type, amountMinor, date, frequency, note, tagNames },
      errors: {},
    };
  };
}
