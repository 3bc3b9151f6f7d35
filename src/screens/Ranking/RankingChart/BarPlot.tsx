import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import type { ChartBar } from '../../../domain/ranking';
import { useTheme } from '../../../styles/theme';
import { ROW_HEIGHT } from './styles';
import { TagBar } from './TagBar';

interface BarPlotProps {
  bars: ChartBar[];
  axisMaxMinor: number;
  width: number;
}

const GRID_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const MIN_BAR_WIDTH = 3;

export function BarPlot({
  bars,
  axisMaxMinor,
  width,
}: BarPlotProps): ReactElement {
  const { colors } = useTheme();
  const height = bars.length * ROW_HEIGHT;

  function getBarWidth(amountMinor: number): number {
    return amountMinor === 0
      ? 0
      : Math.max((amountMinor / axisMaxMinor) * width, MIN_BAR_WIDTH);
  }

  return (
    <Svg width={width} height={height}>
      {GRID_FRACTIONS.map(fraction => {
        const x = 0.5 + fraction * (width - 1);
        return (
          <Line
            key={fraction}
            x1={x}
            x2={x}
            y2={height}
            stroke={colors.divider}
          />
        );
      })}
      {bars.map((bar, index) => (
        <TagBar
          key={index}
          rowIndex={index}
          tagName={bar.tagName}
          width={getBarWidth(bar.totalMinor)}
          previousWidth={getBarWidth(bar.previousMinor)}
        />
      ))}
    </Svg>
  );
}
