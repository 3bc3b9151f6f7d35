import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { TEXT_ROW_INSET } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useAutomaticBackups } from '../../hooks/useAutomaticBackups';
import { useFormatBackupTime } from '../Backup/useFormatBackupTime';
import { BackupListStatus } from './BackupListStatus';
import { BackupRows } from './BackupRows';
import { styles } from './styles';
import type { LoadBackupMutation } from './useLoadBackup';

interface AutomaticBackupSectionProps {
  loadBackup: LoadBackupMutation;
  /** Drawn in the card, above the backups. */
  firstRow?: ReactElement;
}

export function AutomaticBackupSection({
  loadBackup,
  firstRow,
}: AutomaticBackupSectionProps): ReactElement {
  const { t } = useTranslation();
  const formatBackupTime = useFormatBackupTime();
  const query = useAutomaticBackups();
  const backups = query.data ?? [];
  return (
    <>
      <SectionHeader title={t('backup.onThisPhone')} />
      <Card dividerInset={TEXT_ROW_INSET}>
        {firstRow}
        {backups.length > 0 ? (
          <BackupRows
            rows={backups.map(backup => ({
              source: { kind: 'automatic', ...backup },
              title: formatBackupTime(backup.createdAt),
              subtitle:
                backup.reason === 'daily'
                  ? undefined
                  : t(`backup.snapshots.reasons.${backup.reason}`),
              value: t('common.entryCount', { count: backup.entryCount }),
            }))}
            collapsedRowCount={3}
            expandLabel={t('backup.snapshots.showAll', {
              total: backups.length,
            })}
            dividerInset={TEXT_ROW_INSET}
            loadBackup={loadBackup}
          />
        ) : (
          <BackupListStatus
            query={query}
            emptyText={t('backup.snapshots.empty')}
          />
        )}
      </Card>
      <AppText
        variant="footnote"
        color="onSurfaceVariant"
        style={styles.footnote}>
        {t('backup.snapshots.footnote')}
      </AppText>
    </>
  );
}
