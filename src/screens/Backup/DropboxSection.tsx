import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { showNotice } from '../../components/Notice/showNotice';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useProgressMutation } from '../../hooks/useProgressMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import {
  saveRemoteBackup,
  unlinkRemote,
} from '../../services/backup/remoteBackups';
import { useScreenMetrics } from '../../styles/layout';
import { BackupErrorBanner } from './BackupErrorBanner';
import { ConnectDropboxCard, DropboxIcon } from './ConnectDropboxCard';
import { RowSpinner } from './RowSpinner';
import { styles } from './styles';
import { useFormatBackupTime } from './useFormatBackupTime';

export function DropboxSection(): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { dropboxLinked } = useSettings();
  const upload = useProgressMutation(
    async onProgress => {
      await saveRemoteBackup(context, onProgress);
      showNotice({ message: t('backup.dropbox.saved'), icon: 'dropbox' });
    },
    () =>
      showNotice({ message: t('backup.errors.upload'), icon: 'alert-circle' }),
  );
  return (
    <>
      <SectionHeader title={t('backup.dropbox.title')} />
      {dropboxLinked ? (
        <Card>
          <AccountRow isUploading={upload.isPending} onUnlink={upload.reset} />
          <BackupErrorBanner
            error={upload.error}
            fallbackTitle={t('backup.errors.create')}
            style={styles.cardBlock}
          />
          <Button
            label={t('backup.dropbox.save')}
            icon="cloud-upload-outline"
            variant="secondary"
            isCompact
            isBusy={upload.isPending}
            busyLabel={upload.progressLabel}
            onPress={upload.mutate}
            style={styles.cardBlock}
          />
        </Card>
      ) : (
        <ConnectDropboxCard unlinkCause={upload.error} onLink={upload.reset} />
      )}
    </>
  );
}

interface AccountRowProps {
  isUploading: boolean;
  /** Called when unlinking starts. */
  onUnlink: () => void;
}

function AccountRow({ isUploading, onUnlink }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { lastDropboxBackupAt } = useSettings();
  const { isLargeText } = useScreenMetrics();
  const formatBackupTime = useFormatBackupTime();
  const unlink = useProgressMutation(() => {
    onUnlink();
    return unlinkRemote(context);
  });
  const unlinkControl = (
    <ScalePressable
      aria-label={t('backup.dropbox.disconnect')}
      aria-busy={unlink.isPending}
      disabled={isUploading}
      onPress={() => unlink.mutate()}
      style={styles.textButton}>
      {unlink.isPending ? (
        <RowSpinner />
      ) : (
        <AppText
          variant="labelStrong"
          color={isUploading ? 'onSurfaceVariant' : 'accent'}>
          {t('backup.dropbox.disconnect')}
        </AppText>
      )}
    </ScalePressable>
  );
  return (
    <>
      <ListRow
        title={t('backup.dropbox.connected')}
        subtitle={
          lastDropboxBackupAt
            ? t('backup.dropbox.lastBackup', {
                time: formatBackupTime(lastDropboxBackupAt),
              })
            : t('backup.dropbox.noBackup')
        }
        leading={<DropboxIcon />}
        trailing={!isLargeText && unlinkControl}
      />
      {isLargeText && unlinkControl}
      <BackupErrorBanner
        error={unlink.error}
        fallbackTitle={t('backup.errors.disconnect')}
        style={styles.cardBlock}
      />
    </>
  );
}
