import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText/AmountText';
import { SegmentedToggle } from '../../components/SegmentedToggle/SegmentedToggle';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { getSignedAmount } from '../../domain/money';
import type { EntryType } from '../../domain/types';
import { useScreenMetrics } from '../../styles/layout';
import { useStyles } from './styles';

interface TotalRowProps {
  /** Undefined until it has loaded. */
  totalMinor: number | undefined;
  currency: string;
  type: EntryType;
  onChangeType: (type: EntryType) => void;
}

export function TotalRow({
  totalMinor,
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
        {totalMinor === undefined ? (
          <Skeleton width={112} height={34} color="headerControl" />
        ) : (
          <AmountText
            amountMinor={getSignedAmount(type, totalMinor)}
            currency={currency}
            variant="titleLarge"
            color="textOnHeader"
            maxWidth="fill"
          />
        )}
      </View>
      <SegmentedToggle
        isOnHeader
        options={[
          { value: 'expense', label: t('common.expense') },
          { value: 'income', label: t('common.income') },
        ]}
        selectedValue={type}
        onChange={onChangeType}
        style={!isNarrow && styles.wideToggle}
      />
    </View>
  );
}
