import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { usePlatform } from '../../hooks/useServiceContext';
import { BackupErrorBanner } from '../Backup/BackupErrorBanner';
import { AutomaticBackupSection } from './AutomaticBackupSection';
import { RemoteBackupSection } from './RemoteBackupSection';
import { RestorePreviewSheet } from './RestorePreviewSheet/RestorePreviewSheet';
import { styles } from './styles';
import { useLoadBackup } from './useLoadBackup';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { backupRemote } = usePlatform();
  const loadBackup = useLoadBackup();
  const isPickerSource = loadBackup.input?.kind === 'picker';
  return (
    <StackScreen title={t('settings.restore')}>
      <BackupErrorBanner
        error={isPickerSource ? loadBackup.error : null}
        fallbackTitle={t('backup.errors.read')}
        style={styles.banner}
      />
      <Card style={styles.fileCard}>
        <IconCircle icon="folder-zip-outline" tint="violet" diameter={56} />
        <AppText role="heading" variant="headline" style={styles.fileTitle}>
          {t('backup.restore.fromFile')}
        </AppText>
        <AppText
          variant="paragraph"
          color="onSurfaceVariant"
          style={styles.fileHint}>
          {t('backup.restore.fromFileHint')}
        </AppText>
        <Button
          label={t('backup.restore.chooseFile')}
          isBusy={isPickerSource && loadBackup.isPending}
          busyLabel={loadBackup.progressLabel}
          onPress={() => loadBackup.mutate({ kind: 'picker' })}
          style={styles.fileButton}
        />
      </Card>
      {backupRemote && <RemoteBackupSection loadBackup={loadBackup} />}
      <AutomaticBackupSection loadBackup={loadBackup} />
      {loadBackup.result && (
        <RestorePreviewSheet
          {...loadBackup.result}
          onClose={loadBackup.reset}
        />
      )}
    </StackScreen>
  );
}
