import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { CoinWatermark } from '../../../components/Coin/Coin';
import { BookGradient } from '../../../components/Gradient/BookGradient';
import { TotalText } from '../../../components/TotalText/TotalText';
import { normalizeBookName } from '../../../domain/books';
import { getMonthKey } from '../../../domain/dates';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMonthTotals } from '../../../hooks/useMonthTotals';
import { useToday } from '../../../hooks/useToday';
import { useScreenMetrics } from '../../../styles/layout';
import { useStyles } from './styles';
import type { BookFieldProps } from './useBookForm';

/** A shorter screen needs the space for the currency field. */
const MIN_HEIGHT_WITH_BALANCE = 640;

export function BookPreview({ control }: BookFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth } = useFormatter();
  const [id, name, color, currency] = useWatch({
    control,
    name: ['id', 'name', 'color', 'currency'],
  });
  const { height } = useScreenMetrics();
  const month = getMonthKey(useToday());
  const { data: totals, isError } = useMonthTotals(id, month);
  return (
    <View accessible style={styles.preview}>
      <BookGradient color={color} />
      <View style={styles.watermark}>
        <CoinWatermark diameter={164} />
      </View>
      <AppText variant="title" color="textOnHeader" numberOfLines={2}>
        {normalizeBookName(name) || t('books.newBook')}
      </AppText>
      {height >= MIN_HEIGHT_WITH_BALANCE && (
        <View>
          <AppText variant="label" color="textOnHeaderSecondary">
            {t('common.monthBalance', { month: formatMonth(month, 'month') })}
          </AppText>
          <TotalText
            amountMinor={totals?.balanceMinor}
            currency={currency}
            hasError={isError}
            variant="titleLarge"
            maxWidth="fill"
          />
        </View>
      )}
    </View>
  );
}
