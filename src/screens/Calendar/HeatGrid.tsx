import type { ReactElement } from 'react';
import { Card } from '../../components/Card/Card';
import { MonthGrid } from '../../components/MonthGrid/MonthGrid';
import { getMonthKey } from '../../domain/dates';
import { getHeatLevels } from '../../domain/heatLevels';
import type { DayTotals, LocalDate } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { useScreenMetrics } from '../../styles/layout';
import { HeatCell } from './HeatCell';
import { useStyles } from './styles';

interface HeatGridProps {
  selectedDate: LocalDate;
  dayTotals: DayTotals[];
  currency: string;
  /** With a stable function, a selection re-renders only two cells. */
  onSelect: (date: LocalDate) => void;
}

export function HeatGrid({
  selectedDate,
  dayTotals,
  currency,
  onSelect,
}: HeatGridProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { isNarrow } = useScreenMetrics();
  const heatLevels = getHeatLevels(dayTotals);
  return (
    <Card style={[styles.grid, isNarrow && styles.narrowGrid]}>
      <MonthGrid
        month={getMonthKey(selectedDate)}
        renderDay={date => (
          <HeatCell
            date={date}
            totals={dayTotals.find(totals => totals.date === date)}
            heatLevel={heatLevels.get(date)}
            currency={currency}
            isSelected={date === selectedDate}
            isToday={date === today}
            isFuture={date > today}
            onSelect={onSelect}
          />
        )}
      />
    </Card>
  );
}
