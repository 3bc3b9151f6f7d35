import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { EntryRow } from '../../components/EntryRow/EntryRow';
import { Icon } from '../../components/Icon/Icon';
import { getDayOfMonth, getMonthKey } from '../../domain/dates';
import type { RecurringRule } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useStyles } from './styles';

interface RuleRowProps {
  rule: RecurringRule;
  currency: string;
  onPress?: () => void;
}

export function RuleRow({
  rule,
  currency,
  onPress,
}: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = formatDate(rule.nextDate, 'longDate');
  return (
    <EntryRow
      entry={rule}
      currency={currency}
      caption={t(`recurring.frequencies.${rule.frequency}`)}
      leading={<DateTile rule={rule} />}
      leadingLabel={
        rule.isPaused ? t('recurring.paused') : t('recurring.nextOn', { date })
      }
      isMuted={rule.isPaused}
      onPress={onPress}
    />
  );
}

function DateTile({ rule }: { rule: RecurringRule }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const isCurrentMonth = getMonthKey(rule.nextDate) === getMonthKey(useToday());
  if (rule.isPaused) {
    return (
      <View style={styles.tile}>
        <Icon name="pause" color="onSurfaceVariant" />
      </View>
    );
  }
  const color = isCurrentMonth ? 'onDateTile' : 'onSurface';
  return (
    <View style={[styles.tile, isCurrentMonth && styles.currentMonthTile]}>
      <AppText variant="caption" color={color} allowFontScaling={false}>
        {formatDate(rule.nextDate, 'shortMonth')}
      </AppText>
      <AppText
        variant="headline"
        color={color}
        allowFontScaling={false}
        style={styles.tileDay}>
        {getDayOfMonth(rule.nextDate)}
      </AppText>
    </View>
  );
}
