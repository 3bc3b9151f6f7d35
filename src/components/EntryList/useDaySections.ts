import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDate } from '../../domain/dates';
import type { DayTotals, Entry, LocalDate } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { EntrySection, SectionHeading } from './listItems';

/**
 * Groups `entries`, which are sorted by date, into one section per day. Returns
 * no section until both queries have loaded.
 */
export function useDaySections(
  entries: Entry[] | undefined,
  dayTotals: DayTotals[] | undefined,
  currency: string,
): EntrySection[] {
  const { t } = useTranslation();
  const { formatDate, formatSignedAmount } = useFormatter();
  const today = useToday();

  return useMemo(() => {
    if (!entries || !dayTotals) {
      return [];
    }
    const totalsByDate = new Map(
      dayTotals.map(totals => [totals.date, totals]),
    );
    const relativeTitles = {
      [today]: t('calendar.today'),
      [shiftDate(today, -1)]: t('calendar.yesterday'),
    };
    function buildHeading(date: LocalDate): SectionHeading {
      const totals = totalsByDate.get(date);
      return {
        title: relativeTitles[date] ?? formatDate(date, 'weekday'),
        detail: formatDate(date, 'monthDay'),
        subtotal: totals && formatSignedAmount(totals.balanceMinor, currency),
      };
    }

    const sections: EntrySection[] = [];
    for (const entry of entries) {
      const lastSection = sections.at(-1);
      if (lastSection?.key === entry.date) {
        lastSection.entries.push(entry);
      } else {
        sections.push({
          key: entry.date,
          heading: buildHeading(entry.date),
          entries: [entry],
        });
      }
    }
    return sections;
  }, [currency, dayTotals, entries, formatDate, formatSignedAmount, t, today]);
}
