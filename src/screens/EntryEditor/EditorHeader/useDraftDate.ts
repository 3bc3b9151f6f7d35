import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getYear, shiftDate } from '../../../domain/dates';
import {
  getDefaultDate,
  type EditorTarget,
  type EntryDraft,
} from '../../../domain/entryDraft';
import type { LocalDate } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';

interface DraftDate {
  date: LocalDate;
  /** "Today", "Fri, Oct 16", or "Oct 16, 2025" in another year. */
  dateLabel: string;
  selectDate: (date: LocalDate) => void;
}

export function useDraftDate(target: EditorTarget): DraftDate {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { control, setValue } = useFormContext<EntryDraft>();
  const today = useToday();
  const defaultDate = getDefaultDate(target, today);
  const date = useWatch({ control, name: 'date' }) ?? defaultDate;

  function getDateLabel(): string {
    if (date === today) {
      return t('calendar.today');
    }
    if (date === shiftDate(today, -1)) {
      return t('calendar.yesterday');
    }
    const isThisYear = getYear(date) === getYear(today);
    return formatDate(date, isThisYear ? 'weekdayMonthDay' : 'monthDayYear');
  }

  return {
    date,
    dateLabel: getDateLabel(),
    selectDate: newDate =>
      setValue('date', newDate === defaultDate ? null : newDate),
  };
}
