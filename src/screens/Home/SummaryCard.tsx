import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { TotalText } from '../../components/TotalText/TotalText';
import { getSignedAmount } from '../../domain/money';
import type { EntryType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenMetrics } from '../../styles/layout';
import { estimateTextWidth } from '../../styles/textWidth';
import { useTheme } from '../../styles/theme';
import { typography } from '../../styles/tokens';
import { ChangePill } from './ChangePill';
import { useStyles } from './styles';
import { useTotalLabel } from './useTotalLabel';

interface SummaryCardProps {
  type: EntryType;
  /** Unsigned. Undefined while loading. */
  amountMinor: number | undefined;
  currency: string;
  hasError: boolean;
  changeRatio?: number | null;
}

const ICONS = {
  income: 'arrow-bottom-left',
  expense: 'arrow-top-right',
} as const;

/** The margin, padding, icon and change pill within half of the screen. */
const RESERVED_WIDTH = 114;

/** Both cards omit their icon when either title would wrap beside it. */
function useHasIcon(): boolean {
  const { t } = useTranslation();
  const maxTitleWidth = useScreenMetrics().width / 2 - RESERVED_WIDTH;
  return [t('common.totals.income'), t('common.totals.expense')].every(
    title =>
      estimateTextWidth(title, typography.label.fontSize) <= maxTitleWidth,
  );
}

export function SummaryCard({
  type,
  amountMinor,
  currency,
  hasError,
  changeRatio = null,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${type}Background`];
  const { formatSignedPercent } = useFormatter();
  const { isLargeText, isNarrow } = useScreenMetrics();
  const hasIcon = useHasIcon();
  const title = t(`common.totals.${type}`);
  const signedMinor = amountMinor && getSignedAmount(type, amountMinor);
  const nameParts = [title, useTotalLabel(signedMinor, currency, hasError)];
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
        {hasIcon && (
          <View
            style={[styles.iconCircle, styles.cardIcon, { backgroundColor }]}>
            <Icon name={ICONS[type]} size={14} color={type} />
          </View>
        )}
        <AppText
          variant={isNarrow ? 'caption' : 'label'}
          color="onSurfaceVariant"
          style={styles.cardTitle}>
          {title}
        </AppText>
        {changeRatio !== null && <ChangePill type={type} ratio={changeRatio} />}
      </View>
      <TotalText
        amountMinor={signedMinor}
        currency={currency}
        hasError={hasError}
        variant="amountLarge"
        color="onSurface"
        maxWidth="fill"
      />
    </View>
  );
}
