import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedToggle } from '../../components/SegmentedToggle/SegmentedToggle';
import { TotalText } from '../../components/TotalText/TotalText';
import { getSignedAmount } from '../../domain/money';
import type { EntryType } from '../../domain/types';
import { useScreenMetrics } from '../../styles/layout';
import { useStyles } from './styles';

interface TotalRowProps {
  /** Undefined until it has loaded. */
  totalMinor: number | undefined;
  hasError: boolean;
  currency: string;
  type: EntryType;
  onChangeType: (type: EntryType) => void;
}

export function TotalRow({
  totalMinor,
  hasError,
  currency,
  type,
  onChangeType,
}: TotalRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, isNarrow } = useScreenMetrics();
  return (
    <View style={isLargeText ? styles.totalColumn : styles.totalRow}>
      <View style={[styles.total, !isLargeText && styles.fill]}>
        <TotalText
          amountMinor={totalMinor && getSignedAmount(type, totalMinor)}
          currency={currency}
          hasError={hasError}
          variant="titleLarge"
          maxWidth="fill"
        />
      </View>
      <SegmentedToggle
        isOnHeader
        options={[
          { value: 'expense', label: t('common.totals.expense') },
          { value: 'income', label: t('common.totals.income') },
        ]}
        selectedValue={type}
        onChange={onChangeType}
        style={!isNarrow && styles.wideToggle}
      />
    </View>
  );
}
