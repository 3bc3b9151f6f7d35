import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { countEntriesCreatedAfter } from '../../database/ledgerChanges';
import { parseLocalDate } from '../../domain/dates';
import type { Timestamp } from '../../domain/types';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import type { ProgressMutation } from '../../hooks/useProgressMutation';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { styles } from './styles';

interface LastBackupSummaryProps {
  share: ProgressMutation<void, void>;
  style?: StyleProp<ViewStyle>;
}

export function LastBackupSummary({
  share,
  style,
}: LastBackupSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const ageLabel = useAgeLabel(lastBackupAt);
  const hint = useNewEntriesHint(lastBackupAt);
  return (
    <View style={[styles.summary, style]}>
      <View accessible style={styles.summaryTexts}>
        <AppText variant="label" color="textOnHeaderSecondary">
          {t('backup.lastBackup')}
        </AppText>
        <AppText variant="titleLarge" color="textOnHeader">
          {ageLabel}
        </AppText>
        <AppText
          variant="label"
          color="textOnHeaderSecondary"
          style={styles.summaryHint}>
          {hint}
        </AppText>
      </View>
      <Button
        label={t('backup.share')}
        icon="export-variant"
        isBusy={share.isPending}
        busyLabel={share.progressLabel}
        onPress={share.mutate}
      />
    </View>
  );
}

function useAgeLabel(lastBackupAt: Timestamp | null): string {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const today = useToday();
  if (lastBackupAt === null) {
    return t('settings.noBackup');
  }
  const dayCount = differenceInCalendarDays(
    parseLocalDate(today),
    lastBackupAt,
  );
  if (dayCount < 0) {
    return formatTimestamp(lastBackupAt, 'monthDayYear');
  }
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'calendar.today' : 'calendar.yesterday');
  }
  return t('backup.daysAgo', { count: dayCount });
}

/** Returns an empty string while the count loads. */
function useNewEntriesHint(lastBackupAt: Timestamp | null): string {
  const { t } = useTranslation();
  const { data: count } = useDatabaseQuery(
    ['entriesCreatedAfter', lastBackupAt],
    async database =>
      lastBackupAt ? countEntriesCreatedAfter(database, lastBackupAt) : 0,
  );
  if (lastBackupAt === null) {
    return t('backup.neverHint');
  }
  if (count === undefined) {
    return '';
  }
  return count === 0
    ? t('backup.noNewEntries')
    : t('backup.newEntries', { count });
}
