import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Badge } from '../../../components/Badge/Badge';
import { Card } from '../../../components/Card/Card';
import { TEXT_ROW_INSET } from '../../../components/ListRow/ListRow';
import type { BackupRows } from '../../../domain/backup';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLedgerCounts } from '../../../hooks/useLedgerCounts';
import { useScreenMetrics } from '../../../styles/layout';
import { useStyles } from './styles';

/** An optional row is shown only when its two counts differ. */
const COUNT_ROWS = [
  { arrayName: 'books', countName: 'bookCount', isOptional: false },
  { arrayName: 'entries', countName: 'entryCount', isOptional: false },
  { arrayName: 'tags', countName: 'tagCount', isOptional: false },
  { arrayName: 'budgets', countName: 'budgetCount', isOptional: true },
  {
    arrayName: 'recurringRules',
    countName: 'recurringRuleCount',
    isOptional: true,
  },
] as const;

/** Compares the row counts of this phone and of `backup`. */
export function CountTable({ backup }: { backup: BackupRows }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenMetrics();
  const { data: phoneCounts } = useLedgerCounts();
  const cellStyle = isLargeText ? styles.wideCell : styles.cell;
  const visibleRows = COUNT_ROWS.filter(
    ({ arrayName, countName, isOptional }) =>
      !isOptional ||
      (phoneCounts && phoneCounts[countName] !== backup[arrayName].length),
  );
  return (
    <Card isOutlined dividerInset={TEXT_ROW_INSET}>
      <View aria-hidden style={styles.headerRow}>
        <AppText variant="caption" color="onSurfaceVariant" style={cellStyle}>
          {t('backup.preview.onPhone')}
        </AppText>
        <AppText variant="captionStrong" style={cellStyle}>
          {t('backup.preview.inBackup')}
        </AppText>
      </View>
      {visibleRows.map(({ arrayName, countName }) => (
        <CountRow
          key={arrayName}
          label={t(`backup.preview.rows.${arrayName}`)}
          phoneCount={phoneCounts?.[countName]}
          backupCount={backup[arrayName].length}
        />
      ))}
    </Card>
  );
}

interface CountRowProps {
  label: string;
  /** Undefined while it loads. */
  phoneCount: number | undefined;
  backupCount: number;
}

function CountRow({
  label,
  phoneCount,
  backupCount,
}: CountRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { isLargeText } = useScreenMetrics();
  const cellStyle = isLargeText ? styles.wideCell : styles.cell;
  const phoneText = phoneCount === undefined ? '' : formatNumber(phoneCount);
  const backupText = formatNumber(backupCount);
  const missingCount = (phoneCount ?? 0) - backupCount;
  return (
    <View
      accessible
      role="group"
      aria-label={t('backup.preview.rowSummary', {
        label,
        phoneText,
        backupText,
      })}
      style={[styles.countRow, isLargeText && styles.stackedCountRow]}>
      <View style={[styles.label, isLargeText && styles.stackedLabel]}>
        <AppText>{label}</AppText>
        {missingCount > 0 && (
          <Badge
            label={t('backup.preview.fewer', { missingCount })}
            tint="amber"
          />
        )}
      </View>
      <AppText color="onSurfaceVariant" style={cellStyle}>
        {phoneText}
      </AppText>
      <AppText variant="bodyStrong" style={cellStyle}>
        {backupText}
      </AppText>
    </View>
  );
}
