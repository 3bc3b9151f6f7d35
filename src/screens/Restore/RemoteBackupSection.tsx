import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ICON_ROW_INSET } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import type { NumberFormatter } from '../../locales/numberFormatter';
import { listRemoteBackups } from '../../services/backup/remoteBackups';
import { ConnectDropboxCard } from '../Backup/ConnectDropboxCard';
import { BackupListStatus } from './BackupListStatus';
import { BackupRows } from './BackupRows';
import type { LoadBackupMutation } from './useLoadBackup';

function formatFileSize(sizeBytes: number, formatter: NumberFormatter): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000
    ? `${formatter.formatNumber(kilobytes)} KB`
    : `${formatter.formatNumber(kilobytes / 1024, 1)} MB`;
}

export function RemoteBackupSection({
  loadBackup,
}: {
  loadBackup: LoadBackupMutation;
}): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const formatter = useFormatter();
  const { dropboxLinked } = useSettings();
  const query = useQuery({
    queryKey: ['remoteBackups'],
    queryFn: () => listRemoteBackups(context),
    enabled: dropboxLinked,
    staleTime: 0,
    gcTime: 0,
  });
  const downloadError =
    loadBackup.input?.kind === 'remote' ? loadBackup.error : null;
  const backups = query.data ?? [];
  return (
    <>
      <SectionHeader title={t('backup.dropbox.listTitle')} />
      {!dropboxLinked && (
        <ConnectDropboxCard
          unlinkCause={query.error ?? downloadError}
          onLink={loadBackup.reset}
        />
      )}
      {dropboxLinked && (
        <Card>
          {backups.length > 0 ? (
            <BackupRows
              rows={backups.map(backup => ({
                source: { kind: 'remote', ...backup },
                title: formatter.formatTimestamp(
                  backup.modifiedAt,
                  'monthDayYear',
                ),
                subtitle: formatter.formatTimestamp(backup.modifiedAt, 'time'),
                value: formatFileSize(backup.sizeBytes, formatter),
                leading: <IconCircle icon="dropbox" tint="blue" />,
              }))}
              collapsedRowCount={4}
              expandLabel={t('backup.dropbox.showAll', {
                total: backups.length,
              })}
              dividerInset={ICON_ROW_INSET}
              loadBackup={loadBackup}
            />
          ) : (
            <BackupListStatus
              query={query}
              emptyText={t('backup.dropbox.empty')}
            />
          )}
        </Card>
      )}
    </>
  );
}
