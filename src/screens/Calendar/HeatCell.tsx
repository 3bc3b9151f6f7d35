import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedText } from '../../components/FittedText/FittedText';
import { DayCell, type DayCellProps } from '../../components/MonthGrid/DayCell';
import { toMajorUnits } from '../../domain/money';
import type { EntryType, Totals } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { MINUS_SIGN } from '../../locales/numberFormatter';
import { useTheme } from '../../styles/theme';
import { AMOUNT_WIDTH, useStyles } from './styles';

interface HeatCellProps extends Pick<
  DayCellProps,
  'date' | 'isSelected' | 'isToday' | 'onSelect'
> {
  totals: Totals | undefined;
  heatLevel: number | undefined;
  currency: string;
  isFuture: boolean;
}

const SIGNS = { expense: MINUS_SIGN, income: '+' };
const COLORS = { expense: 'onSurface', income: 'income' } as const;

export const HeatCell = memo(function HeatDayCell({
  totals,
  heatLevel,
  currency,
  isFuture,
  ...dayProps
}: HeatCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { heatScale } = useTheme().colors;
  const { formatAmount, formatCompactAmount } = useFormatter();
  const heatColor = heatLevel === undefined ? undefined : heatScale[heatLevel];
  const amounts = [
    { type: 'expense' as const, amountMinor: totals?.expenseMinor ?? 0 },
    { type: 'income' as const, amountMinor: totals?.incomeMinor ?? 0 },
  ].filter(({ amountMinor }) => amountMinor > 0);

  function formatCellAmount(type: EntryType, amountMinor: number): string {
    const isBelowOneUnit = toMajorUnits(amountMinor, currency) < 1;
    return (
      SIGNS[type] +
      (isBelowOneUnit ? '<1' : formatCompactAmount(amountMinor, currency))
    );
  }

  return (
    <DayCell
      {...dayProps}
      numberVariant="labelStrong"
      numberColor={isFuture && !totals ? 'onSurfaceVariant' : 'onSurface'}
      accessibleDetails={amounts.map(
        ({ type, amountMinor }) =>
          `${t(`common.totals.${type}`)} ${formatAmount(amountMinor, currency)}`,
      )}
      style={[
        styles.cell,
        heatColor !== undefined && {
          backgroundColor: heatColor,
          borderColor: heatColor,
        },
      ]}>
      {amounts.map(({ type, amountMinor }) => (
        <FittedText
          key={type}
          text={formatCellAmount(type, amountMinor)}
          variant={type === 'income' ? 'captionStrong' : 'caption'}
          color={dayProps.isSelected ? 'onPrimary' : COLORS[type]}
          maxWidth={AMOUNT_WIDTH}
          maxFontSizeMultiplier={1}
          style={styles.cellAmount}
        />
      ))}
    </DayCell>
  );
});
