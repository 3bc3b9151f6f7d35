import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../components/Notice/showNotice';
import { findExceededBudgets } from '../../database/budgets';
import { saveEntry } from '../../database/entries';
import { toLocalDate } from '../../domain/dates';
import { getDefaultDate, type EditorTarget } from '../../domain/entryDraft';
import type { Book, LocalDate } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceContext } from '../../hooks/useServiceContext';
import {
  saveRecurringRule,
  saveRepeatingEntry,
} from '../../services/recurring/ruleChanges';
import type { ValidDraft } from './draftResolver';
import { useRevealSavedEntry } from './useRevealSavedEntry';

interface SaveDraftOptions {
  target: EditorTarget;
  book: Book;
  isDayListFocused: () => boolean;
  /** Also called when a lock has unmounted the form during the write. */
  onSuccess: () => void;
  onError: () => void;
}

const MUTATION_KEY = ['saveDraft'];

/** Unlike the mutation's own state, this survives a remount of the form. */
export function useIsSavingDraft(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Writes a draft as an entry, a repeating entry or a change to a rule. */
export function useSaveDraft({
  target,
  book,
  isDayListFocused,
  onSuccess,
  onError,
}: SaveDraftOptions): UseMutationResult<void, Error, ValidDraft> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const context = useServiceContext();
  const { database, platform } = context;
  const revealSavedEntry = useRevealSavedEntry(target, book, isDayListFocused);

  function showScheduledNotice(firstDate: LocalDate): void {
    const date = formatDate(firstDate, 'monthDayYear');
    showNotice({
      icon: 'repeat',
      message: t('editor.scheduled', { book: book.name, date }),
    });
  }

  async function saveDraft({
    frequency,
    ...fields
  }: ValidDraft): Promise<void> {
    const today = toLocalDate(platform.clock.getNow());
    const date = fields.date ?? getDefaultDate(target, today);
    if (target.kind === 'recurringRule') {
      const { rule } = target;
      await saveRecurringRule(context, {
        initialRule: rule,
        values: {
          ...fields,
          frequency: frequency ?? rule.frequency,
          nextDate: date,
        },
      });
      return;
    }
    const isRecurring = target.kind === 'entry' && target.entry.isRecurring;
    const entry = { ...fields, bookId: book.id, date, isRecurring };
    if (target.kind === 'newEntry' && frequency && date > today) {
      // The entry has no row until its rule posts it.
      await saveRepeatingEntry(context, { entry, frequency });
      showScheduledNotice(date);
      return;
    }
    const exceededBudgets = await findExceededBudgets(database, entry);
    await (frequency
      ? saveRepeatingEntry(context, { entry, frequency })
      : saveEntry(database, entry));
    revealSavedEntry(entry, exceededBudgets);
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: saveDraft,
    onSuccess,
    onError,
  });
}
