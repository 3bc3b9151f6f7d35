import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Card } from '../../../components/Card/Card';
import {
  FittedText,
  type FittedTextProps,
} from '../../../components/FittedText/FittedText';
import type { CurrencyTotals } from '../../../domain/search';
import { useFormatter } from '../../../hooks/useFormatter';
import { useScreenMetrics } from '../../../styles/layout';
import { estimateTextWidth } from '../../../styles/textWidth';
import { typography } from '../../../styles/tokens';
import { TOTAL_CARD_PADDING, useStyles } from './styles';

interface TotalCardProps {
  totals: CurrencyTotals;
  /** Adds income and expense after the balance. */
  hasTypeTotals: boolean;
  minWidth: number;
  maxWidth: number;
}

function LabeledAmount({
  label,
  ...textProps
}: FittedTextProps & { label: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${textProps.text}`}>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <FittedText variant="bodyStrong" {...textProps} />
    </View>
  );
}

/** Widens, up to `maxWidth`, before its amounts shrink below the paragraph size. */
export function TotalCard({
  totals,
  hasTypeTotals,
  minWidth,
  maxWidth,
}: TotalCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSignedAmount } = useFormatter();
  const minFontSize =
    typography.paragraph.fontSize * useScreenMetrics().fontScale;
  const { currency, balanceMinor, incomeMinor, expenseMinor } = totals;
  const amountTexts = [balanceMinor, incomeMinor, -expenseMinor].map(
    amountMinor => formatSignedAmount(amountMinor, currency),
  );
  const [balanceText, incomeText, expenseText] = amountTexts;
  const requiredWidths = amountTexts.map(
    text => estimateTextWidth(text, minFontSize) + 2 * TOTAL_CARD_PADDING,
  );
  const width = Math.min(Math.max(minWidth, ...requiredWidths), maxWidth);
  const textWidth = width - 2 * TOTAL_CARD_PADDING;
  return (
    <Card style={[styles.totalCard, { width }]}>
      <LabeledAmount
        label={t('search.currencyTotal', { currency })}
        text={balanceText}
        variant={width === maxWidth ? 'amountLarge' : 'headline'}
        maxWidth={textWidth}
      />
      {hasTypeTotals && (
        <View style={styles.typeTotals}>
          <LabeledAmount
            label={t('common.totals.income')}
            text={incomeText}
            color="income"
            maxWidth={textWidth}
          />
          <LabeledAmount
            label={t('common.totals.expense')}
            text={expenseText}
            maxWidth={textWidth}
          />
        </View>
      )}
    </Card>
  );
}
