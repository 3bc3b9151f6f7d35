import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/Icon/Icon';
import {
  getBudgetStatus,
  getSpentFraction,
  type BudgetProgress,
} from '../../domain/budgets';
import { useTheme } from '../../styles/theme';
import { getBudgetTint } from './budgetDisplay';
import { useStyles } from './styles';

const DIAMETER = 28;
const STROKE_WIDTH = 5;
const CENTER = DIAMETER / 2;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

export function ProgressRing({
  budget,
}: {
  budget: BudgetProgress;
}): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const arcLength = getSpentFraction(budget) * CIRCUMFERENCE;
  return (
    <View aria-hidden>
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...CIRCLE_PROPS} stroke={theme.colors.surfacePressed} />
        {arcLength > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={getBudgetTint(theme, budget).fill}
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {getBudgetStatus(budget) === 'over' && (
        <View style={styles.ringCenter}>
          <Icon name="exclamation-thick" size={13} color="expense" />
        </View>
      )}
    </View>
  );
}
