import type { EntrySummary, PlannedEntry } from './types';

/** The two sums are meaningful only when `entries` share one currency. */
export function summarizeEntries(entries: PlannedEntry[]): EntrySummary {
  const summary: EntrySummary = {
    incomeCount: 0,
    expenseCount: 0,
    incomeMinor: 0,
    expenseMinor: 0,
    firstDate: null,
    lastDate: null,
  };
  for (const { type, amountMinor, date } of entries) {
    if (type === 'income') {
      summary.incomeCount += 1;
      summary.incomeMinor += amountMinor;
    } else {
      summary.expenseCount += 1;
      summary.expenseMinor += amountMinor;
    }
    if (summary.firstDate === null || date < summary.firstDate) {
      summary.firstDate = date;
    }
    if (summary.lastDate === null || date > summary.lastDate) {
      summary.lastDate = date;
    }
  }
  return summary;
}
