import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { FittedText } from '../../components/FittedText/FittedText';
import { Icon } from '../../components/Icon/Icon';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { getSignedAmount } from '../../domain/money';
import type { EntryType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenMetrics } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { ChangePill } from './ChangePill';
import { useStyles } from './styles';

interface SummaryCardProps {
  type: EntryType;
  /** Unsigned. Undefined while loading. */
  amountMinor: number | undefined;
  currency: string;
  changeRatio?: number | null;
}

const ICONS = {
  income: 'arrow-bottom-left',
  expense: 'arrow-top-right',
} as const;

export function SummaryCard({
  type,
  amountMinor,
  currency,
  changeRatio = null,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${type}Background`];
  const { formatSignedAmount, formatSignedPercent } = useFormatter();
  const { isLargeText, isNarrow } = useScreenMetrics();
  const title = t(`common.${type}`);
  const amountText =
    amountMinor === undefined
      ? null
      : formatSignedAmount(getSignedAmount(type, amountMinor), currency);
  const nameParts = [title, amountText ?? t('common.loading')];
  if (changeRatio !== null) {
    nameParts.push(
      t('home.comparison', { change: formatSignedPercent(changeRatio) }),
    );
  }

  return (
    <View
      accessible
      aria-label={nameParts.join(', ')}
      style={[styles.card, !isLargeText && styles.fill]}>
      <View style={styles.cardTitleRow}>
        {!isNarrow && (
          <View
            style={[styles.iconCircle, styles.cardIcon, { backgroundColor }]}>
            <Icon name={ICONS[type]} size={14} color={type} />
          </View>
        )}
        <AppText
          variant="label"
          color="onSurfaceVariant"
          style={styles.cardTitle}>
          {title}
        </AppText>
        {changeRatio !== null && <ChangePill type={type} ratio={changeRatio} />}
      </View>
      {amountText === null ? (
        <Skeleton width="72%" height={20} style={styles.cardSkeleton} />
      ) : (
        <FittedText text={amountText} variant="amountLarge" maxWidth="fill" />
      )}
    </View>
  );
}
