import { useFormContext, useWatch } from 'react-hook-form';
import {
  getDefaultDate,
  type EditorTarget,
  type EntryDraft,
} from '../../../domain/entryDraft';
import type { LocalDate } from '../../../domain/types';
import { useFormatDay } from '../../../hooks/useFormatDay';
import { useToday } from '../../../hooks/useToday';

interface DraftDate {
  date: LocalDate;
  /** "Today", "Fri, Oct 16", or "Oct 16, 2025" in another year. */
  dateLabel: string;
  selectDate: (date: LocalDate) => void;
}

export function useDraftDate(target: EditorTarget): DraftDate {
  const formatDay = useFormatDay('weekdayMonthDay');
  const { control, setValue } = useFormContext<EntryDraft>();
  const today = useToday();
  const defaultDate = getDefaultDate(target, today);
  const date = useWatch({ control, name: 'date' }) ?? defaultDate;

  return {
    date,
    dateLabel: formatDay(date),
    selectDate: newDate =>
      setValue('date', newDate === defaultDate ? null : newDate),
  };
}
