import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { FittedText } from '../../components/FittedText/FittedText';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { TagAvatar } from '../../components/TagAvatar/TagAvatar';
import { getRemainingAmount, type BudgetProgress } from '../../domain/budgets';
import type { MonthKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenMetrics } from '../../styles/layout';
import { estimateTextWidth } from '../../styles/textWidth';
import { size, typography } from '../../styles/tokens';
import { BudgetBar } from './BudgetBar';
import { getBudgetTitle, WHOLE_BOOK_TINT } from './budgetDisplay';
import { BudgetStatusLine } from './BudgetStatusLine';
import { CARD_TEXT_INSETS, useStyles } from './styles';

interface BudgetAmountProps {
  budget: BudgetProgress;
  currency: string;
}

interface BudgetCardProps extends BudgetAmountProps {
  month: MonthKey;
  onPress: () => void;
}

export function BudgetCard({
  budget,
  currency,
  month,
  onPress,
}: BudgetCardProps): ReactElement {
  const styles = useStyles();
  const { tagName } = budget;
  return (
    <ScalePressable onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.cardHeader}>
          {tagName === null ? (
            <IconCircle
              icon="wallet-outline"
              tint={WHOLE_BOOK_TINT}
              diameter={size.tagAvatarDiameter}
            />
          ) : (
            <TagAvatar tagName={tagName} />
          )}
          <View style={styles.cardTexts}>
            <Titles budget={budget} currency={currency} />
            <Remainder budget={budget} currency={currency} />
          </View>
        </View>
        <BudgetBar budget={budget} month={month} />
        <BudgetStatusLine budget={budget} currency={currency} month={month} />
      </Card>
    </ScalePressable>
  );
}

function Titles({ budget, currency }: BudgetAmountProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  const { fontScale } = useScreenMetrics();
  const title = getBudgetTitle(t, budget.tagName);
  const spent = formatAmount(budget.spentMinor, currency);
  const limit = formatAmount(budget.limitMinor, currency);
  // The second line may wrap between its amounts, but not inside one.
  const minWidth = Math.max(
    estimateTextWidth(title, typography.bodyStrong.fontSize),
    estimateTextWidth(spent, typography.footnote.fontSize),
    estimateTextWidth(limit, typography.footnote.fontSize),
  );
  return (
    <View style={[styles.cardTitles, { flexBasis: minWidth * fontScale }]}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="footnote" color="onSurfaceVariant">
        {t('budgets.spentOfLimit', { spent, limit })}
      </AppText>
    </View>
  );
}

function Remainder({ budget, currency }: BudgetAmountProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  const { width } = useScreenMetrics();
  const remainingMinor = getRemainingAmount(budget);
  const isOver = remainingMinor < 0;
  return (
    <View style={styles.remainder}>
      <FittedText
        text={formatAmount(Math.abs(remainingMinor), currency)}
        variant="headline"
        color={isOver ? 'expense' : 'onSurface'}
        maxWidth={width - CARD_TEXT_INSETS}
        style={styles.remainderAmount}
      />
      <AppText
        variant="footnote"
        color={isOver ? 'expense' : 'onSurfaceVariant'}>
        {t(isOver ? 'budgets.over' : 'budgets.left')}
      </AppText>
    </View>
  );
}
