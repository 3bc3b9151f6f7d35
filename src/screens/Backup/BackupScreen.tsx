import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { showNotice } from '../../components/Notice/showNotice';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useProgressMutation } from '../../hooks/useProgressMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { RETAINED_BACKUP_COUNTS } from '../../services/backup/automaticBackups';
import { createBackup, shareBackup } from '../../services/backup/createBackup';
import { useScreenMetrics } from '../../styles/layout';
import { AutomaticBackupSection } from '../Restore/AutomaticBackupSection';
import { RestorePreviewSheet } from '../Restore/RestorePreviewSheet/RestorePreviewSheet';
import { useLoadBackup } from '../Restore/useLoadBackup';
import { BackupErrorBanner } from './BackupErrorBanner';
import { DropboxSection } from './DropboxSection';
import { LastBackupSummary } from './LastBackupSummary';
import { LEADING_ICON_DIAMETER, styles } from './styles';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { isLargeText } = useScreenMetrics();
  const loadBackup = useLoadBackup();
  const share = useProgressMutation(
    async onProgress => {
      const archive = await createBackup(context, onProgress);
      if ((await shareBackup(context, archive)) === 'shared') {
        showNotice({
          message: t('backup.shared'),
          icon: 'check-circle-outline',
        });
      }
    },
    () =>
      showNotice({ message: t('backup.errors.create'), icon: 'alert-circle' }),
  );

  // With large text, a fixed header would leave no room for the content.
  return (
    <StackScreen
      title={t('settings.backup')}
      hasWatermark={!isLargeText}
      headerContent={!isLargeText && <LastBackupSummary share={share} />}>
      {isLargeText && <LastBackupSummary share={share} style={styles.block} />}
      <BackupErrorBanner
        error={share.error}
        fallbackTitle={t('backup.errors.create')}
        style={styles.block}
      />
      {context.platform.backupRemote && <DropboxSection />}
      <AutomaticBackupSection
        loadBackup={loadBackup}
        firstRow={<DailyBackupSwitch />}
      />
      {loadBackup.result && (
        <RestorePreviewSheet
          {...loadBackup.result}
          onClose={loadBackup.reset}
        />
      )}
    </StackScreen>
  );
}

function DailyBackupSwitch(): ReactElement {
  const { t } = useTranslation();
  const { dailyBackupEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SwitchRow
        title={t('backup.snapshots.daily')}
        subtitle={t('backup.snapshots.dailyHint', {
          limit: RETAINED_BACKUP_COUNTS.daily,
        })}
        leading={
          <IconCircle
            icon="history"
            tint="green"
            diameter={LEADING_ICON_DIAMETER}
          />
        }
        isOn={dailyBackupEnabled}
        onChange={isOn => updateSettings.mutate({ dailyBackupEnabled: isOn })}
      />
      <WriteErrorBanner error={updateSettings.error} style={styles.cardBlock} />
    </>
  );
}
