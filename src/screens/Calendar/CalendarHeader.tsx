import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { HeaderTitleRow } from '../../components/GradientHeader/HeaderTitleRow';
import { MonthSwitcher } from '../../components/MonthSwitcher/MonthSwitcher';
import { TotalText } from '../../components/TotalText/TotalText';
import type { Book } from '../../domain/types';
import { useMonthTotals } from '../../hooks/useMonthTotals';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { CONTROL_MAX_FONT_SCALE, useScreenMetrics } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { useStyles } from './styles';

export function CalendarHeader({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useScreenMetrics();
  const [month, selectMonth] = useSelectedMonth();
  const { data: totals, isError } = useMonthTotals(book.id, month);
  const figures = [
    { label: t('common.totals.income'), amountMinor: totals?.incomeMinor },
    {
      label: t('common.totals.expense'),
      amountMinor: totals && -totals.expenseMinor,
    },
    { label: t('common.balance'), amountMinor: totals?.balanceMinor },
  ];
  const figureWidth = (width - 2 * spacing.xxl) / figures.length;

  return (
    <GradientHeader>
      <HeaderTitleRow
        title={t('common.tabs.Calendar')}
        subtitle={book.name}
        trailing={<MonthSwitcher month={month} onChangeMonth={selectMonth} />}
      />
      <View style={styles.figures}>
        {figures.map(({ label, amountMinor }) => (
          <View key={label} accessible>
            <AppText
              variant="caption"
              color="textOnHeaderSecondary"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {label}
            </AppText>
            <TotalText
              amountMinor={amountMinor}
              currency={book.currency}
              hasError={isError}
              variant="headline"
              maxWidth={figureWidth}
              style={styles.figure}
            />
          </View>
        ))}
      </View>
    </GradientHeader>
  );
}
