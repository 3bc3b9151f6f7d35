import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';
import { showNotice } from '../../components/Notice/showNotice';
import type { ExceededBudget } from '../../database/budgets';
import type { EntryInput } from '../../database/entries';
import { getMonthKey } from '../../domain/dates';
import type { EditorTarget } from '../../domain/entryDraft';
import { formatTag } from '../../domain/tags';
import type { Book } from '../../domain/types';
import { useCurrentBook } from '../../hooks/useBooks';
import { useFormatter } from '../../hooks/useFormatter';
import { setSelectedDate } from '../../store/slices/calendarSlice';
import { setSavedEntryId } from '../../store/slices/entryEditorSlice';
import type { RootState } from '../../store/store';

type RevealSavedEntry = (
  entry: EntryInput,
  exceededBudgets: ExceededBudget[],
) => void;

/** Shows where a saved entry went: by its row, or else in a notice. */
export function useRevealSavedEntry(
  target: EditorTarget,
  book: Book,
  isDayListFocused: () => boolean,
): RevealSavedEntry {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { dispatch, getState } = useStore<RootState>();
  const isCurrentBook = useCurrentBook().id === book.id;

  function describeExcess({ tagName, excessMinor }: ExceededBudget): string {
    return t('editor.overBudget', {
      name: tagName === null ? book.name : formatTag(tagName),
      amount: formatAmount(excessMinor, book.currency),
    });
  }

  return (entry, exceededBudgets) => {
    const { calendar, lock } = getState();
    const isRowVisible = isCurrentBook && isDayListFocused();
    const isSameMonth =
      getMonthKey(entry.date) === getMonthKey(calendar.selectedDate);
    // Editing a search result must not move the month of the other tabs.
    if (isRowVisible || (isCurrentBook && target.kind === 'newEntry')) {
      dispatch(setSelectedDate(entry.date));
    }
    dispatch(setSavedEntryId(entry.id));

    const savedMessage = t('editor.saved', {
      book: book.name,
      date: formatDate(entry.date, 'monthDayYear'),
    });
    if (exceededBudgets.length > 0) {
      const message = exceededBudgets.map(describeExcess).join('\n');
      showNotice({ icon: 'alert-outline', message });
    } else if (!isRowVisible || !isSameMonth) {
      showNotice({ icon: 'check-circle-outline', message: savedMessage });
    } else if (!lock.isLocked) {
      AccessibilityInfo.announceForAccessibility(savedMessage);
    }
  };
}
