import type { DayTotals, LocalDate } from './types';

const QUARTILE_COUNT = 4;

/** Maps each day with spending to its expense quartile, from 0 to 3. */
export function getHeatLevels(dayTotals: DayTotals[]): Map<LocalDate, number> {
  const spendingDays = dayTotals.filter(day => day.expenseMinor > 0);
  return new Map(
    spendingDays.map(({ date, expenseMinor }) => {
      const rank = spendingDays.filter(
        day => day.expenseMinor <= expenseMinor,
      ).length;
      return [
        date,
        Math.ceil((rank * QUARTILE_COUNT) / spendingDays.length) - 1,
      ];
    }),
  );
}
