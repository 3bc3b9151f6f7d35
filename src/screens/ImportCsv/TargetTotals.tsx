import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText/AmountText';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { ListRow, TEXT_ROW_INSET } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { getSignedAmount } from '../../domain/money';
import type { EntryType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatRange } from '../../locales/formatRange';
import { summarizeEntries } from '../../services/csv/summarizeEntries';
import type { ImportTarget } from '../../services/csv/types';
import { useScreenMetrics } from '../../styles/layout';
import { useStyles } from './styles';

interface TargetTotalsProps {
  target: ImportTarget;
  /** Replaces the book's name. */
  bookChip?: ReactElement | false;
}

const AMOUNT_WIDTH_RATIO = 0.4;

export function TargetTotals({
  target,
  bookChip,
}: TargetTotalsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const { width } = useScreenMetrics();
  const summary = useMemo(() => summarizeEntries(target.entries), [target]);
  const { currency } = target.book;
  const { firstDate: startDate, lastDate: endDate } = summary;

  function renderTotal(type: EntryType): ReactElement {
    return (
      <ListRow
        title={t(`common.totals.${type}`)}
        subtitle={t('common.entryCount', { count: summary[`${type}Count`] })}
        trailing={
          <AmountText
            amountMinor={getSignedAmount(type, summary[`${type}Minor`])}
            currency={currency}
            variant="bodyStrong"
            color={type === 'income' ? 'income' : 'onSurface'}
            maxWidth={width * AMOUNT_WIDTH_RATIO}
            style={styles.totalAmount}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('csvImport.totals', { currency })}
        trailing={
          target.isNewBook && (
            <AppText variant="label" color="accent">
              {t('csvImport.newBook')}
            </AppText>
          )
        }
      />
      <Card dividerInset={TEXT_ROW_INSET}>
        <View style={styles.targetHeader}>
          {bookChip || (
            <AppText variant="bodyStrong" style={styles.bookName}>
              {target.book.name}
            </AppText>
          )}
          <AppText variant="footnote" color="onSurfaceVariant">
            {startDate &&
              endDate &&
              formatRange(formatter, { startDate, endDate }, today)}
          </AppText>
        </View>
        {renderTotal('expense')}
        {renderTotal('income')}
      </Card>
    </>
  );
}
