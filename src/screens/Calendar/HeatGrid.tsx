import { useCallback, type ReactElement } from 'react';
import { Card } from '../../components/Card/Card';
import { MonthGrid } from '../../components/MonthGrid/MonthGrid';
import { getMonthKey } from '../../domain/dates';
import { getHeatLevels } from '../../domain/heatLevels';
import type { DayTotals, LocalDate } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedDate } from '../../store/slices/calendarSlice';
import { useScreenMetrics } from '../../styles/layout';
import { HeatCell } from './HeatCell';
import { useStyles } from './styles';

interface HeatGridProps {
  selectedDate: LocalDate;
  dayTotals: DayTotals[];
  currency: string;
}

export function HeatGrid({
  selectedDate,
  dayTotals,
  currency,
}: HeatGridProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { isNarrow } = useScreenMetrics();
  const heatLevels = getHeatLevels(dayTotals);
  const selectDate = useCallback(
    (date: LocalDate) => dispatch(setSelectedDate(date)),
    [dispatch],
  );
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
            onSelect={selectDate}
          />
        )}
      />
    </Card>
  );
}
