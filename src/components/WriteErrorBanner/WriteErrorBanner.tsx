import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { MAX_BACKUP_MIB } from '../../domain/backup';
import {
  AutomaticBackupError,
  BackupTooLargeError,
} from '../../services/backup/errors';
import { Banner } from '../Banner/Banner';

interface WriteErrorBannerProps {
  /** A mutation's `error`. Null renders nothing. */
  error: Error | null;
  style?: StyleProp<ViewStyle>;
}

export function WriteErrorBanner({
  error,
  style,
}: WriteErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const isBackupError = error instanceof AutomaticBackupError;
  const isTooLarge =
    isBackupError && error.cause instanceof BackupTooLargeError;
  return (
    <Banner
      tone="error"
      title={
        isBackupError
          ? t('backup.errors.snapshot')
          : t('common.errors.writeTitle')
      }
      message={
        isTooLarge
          ? t('backup.errors.tooLargeHint', { limit: MAX_BACKUP_MIB })
          : t('common.errors.writeHint')
      }
      style={style}
    />
  );
}
