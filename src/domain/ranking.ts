import { getFractionDigits } from './currencies';
import type { PeriodUnit } from './periods';
import type { DateRange } from './types';

export interface TagTotal {
  /** Null for the entries without a tag. */
  tagName: string | null;
  /** Positive for both entry types. */
  totalMinor: number;
  entryCount: number;
}

export interface RankingComparison {
  unit: Exclude<PeriodUnit, 'allTime'>;
  range: DateRange;
  tagTotals: TagTotal[];
}

export interface RankingReport {
  /** Counts each entry once, so it can be less than the sum of `tagTotals`. */
  totalMinor: number;
  tagTotals: TagTotal[];
  /** Null for all time, and when the previous period has no entries. */
  comparison: RankingComparison | null;
}

export interface ChartBar extends TagTotal {
  previousMinor: number;
}

const CHART_BAR_COUNT = 5;

export function getChartBars(report: RankingReport): ChartBar[] {
  return report.tagTotals.slice(0, CHART_BAR_COUNT).map(tagTotal => {
    const previous = report.comparison?.tagTotals.find(
      ({ tagName }) => tagName === tagTotal.tagName,
    );
    return { ...tagTotal, previousMinor: previous?.totalMinor ?? 0 };
  });
}

/**
 * Returns an axis length that contains every bar, and whose midpoint is a
 * round number of major units.
 */
export function getAxisMaxMinor(bars: ChartBar[], currency: string): number {
  const midpointMinor =
    Math.max(...bars.flatMap(bar => [bar.totalMinor, bar.previousMinor])) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(midpointMinor));
  const stepMinor = Math.max(magnitude / 2, 10 ** getFractionDigits(currency));
  return 2 * Math.ceil(midpointMinor / stepMinor) * stepMinor;
}
