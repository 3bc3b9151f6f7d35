import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Gradient } from '../../components/Gradient/Gradient';
import {
  getBudgetStatus,
  getSpentFraction,
  type BudgetProgress,
} from '../../domain/budgets';
import {
  countDaysInMonth,
  getDayOfMonth,
  getMonthKey,
} from '../../domain/dates';
import type { MonthKey } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { getMoveTiming } from '../../styles/animation';
import { useTheme } from '../../styles/theme';
import { getBudgetTint } from './budgetDisplay';
import { useStyles } from './styles';

interface BudgetBarProps {
  budget: BudgetProgress;
  month: MonthKey;
}

/** The spent fraction of the limit, with a marker for today in `month`. */
export function BudgetBar({ budget, month }: BudgetBarProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { fill, gradientStart } = getBudgetTint(useTheme(), budget);
  const startColor = getBudgetStatus(budget) === 'over' ? fill : gradientStart;
  const elapsedPercent = (100 * getDayOfMonth(today)) / countDaysInMonth(month);

  const spentPercent = 100 * getSpentFraction(budget);
  const widthPercent = useSharedValue(0);
  useEffect(() => {
    widthPercent.set(withTiming(spentPercent, getMoveTiming('chart')));
  }, [spentPercent, widthPercent]);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${widthPercent.value}%`,
  }));

  return (
    <View aria-hidden style={styles.barTrack}>
      <Animated.View style={[styles.barFill, widthStyle]}>
        <Gradient isHorizontal colors={[startColor, fill]} offsets={[0, 1]} />
      </Animated.View>
      {month === getMonthKey(today) && (
        <View style={[styles.markerSlot, { left: `${elapsedPercent}%` }]}>
          <View style={styles.marker} />
        </View>
      )}
    </View>
  );
}
