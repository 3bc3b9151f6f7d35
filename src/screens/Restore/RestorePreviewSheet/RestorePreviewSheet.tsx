import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner/Banner';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { hideNotice, showNotice } from '../../../components/Notice/showNotice';
import { WriteErrorBanner } from '../../../components/WriteErrorBanner/WriteErrorBanner';
import { useProgressMutation } from '../../../hooks/useProgressMutation';
import { useServiceContext } from '../../../hooks/useServiceContext';
import { restoreBackup } from '../../../services/backup/restoreBackup';
import { resetLedgerState } from '../../../store/events';
import { useAppDispatch } from '../../../store/hooks';
import type { LoadedBackup } from '../useLoadBackup';
import { BackupDateCard } from './BackupDateCard';
import { CountTable } from './CountTable';
import { useStyles } from './styles';

interface RestorePreviewSheetProps extends LoadedBackup {
  onClose: () => void;
}

export function RestorePreviewSheet({
  backup,
  sourceLabel,
  sourcePath,
  onClose,
}: RestorePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const restore = useProgressMutation(
    async onProgress => {
      // Undo would write an entry of the old ledger into the restored one.
      hideNotice();
      await restoreBackup(context, backup, { onProgress, sourcePath });
      dispatch(resetLedgerState());
      showNotice({
        message: t('backup.restore.restored'),
        icon: 'backup-restore',
      });
    },
    () =>
      showNotice({ message: t('backup.errors.restore'), icon: 'alert-circle' }),
  );

  function openHome(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  function closeUnlessRestoring(): void {
    if (!restore.isPending) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={t('backup.preview.title')}
      onClose={closeUnlessRestoring}
      footer={
        <>
          <WriteErrorBanner error={restore.error} />
          <View style={styles.buttons}>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              isDisabled={restore.isPending}
              onPress={onClose}
              style={styles.cancelButton}
            />
            <Button
              label={t('backup.preview.confirm')}
              variant="destructive"
              isBusy={restore.isPending}
              busyLabel={restore.progressLabel}
              onPress={() => restore.mutate(undefined, openHome)}
              style={styles.confirmButton}
            />
          </View>
        </>
      }>
      <View style={styles.content}>
        <BackupDateCard
          createdAt={backup.createdAt}
          sourceLabel={sourceLabel}
        />
        <CountTable backup={backup} />
        <Banner
          tone="warning"
          title={t('backup.preview.warning')}
          message={t('backup.preview.warningHint')}
        />
      </View>
    </BottomSheet>
  );
}
