import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner, type BannerProps } from '../../components/Banner/Banner';
import { MAX_BACKUP_MIB } from '../../domain/backup';
import { BackupRemoteError } from '../../platform/backupRemote';
import {
  BackupTooLargeError,
  BackupTooNewError,
  InvalidBackupError,
} from '../../services/backup/errors';

interface BackupErrorBannerProps {
  /** Null renders nothing. */
  error: Error | null;
  /** The title for an error that has no text of its own. */
  fallbackTitle: string;
  style?: StyleProp<ViewStyle>;
}

function describeError(
  error: Error,
  fallbackTitle: string,
  t: TFunction,
): BannerProps {
  if (error instanceof BackupRemoteError) {
    return {
      tone: 'warning',
      icon: error.code === 'offline' ? 'wifi-off' : undefined,
      title: t(`backup.dropbox.errors.${error.code}`),
    };
  }
  if (error instanceof BackupTooLargeError) {
    return {
      tone: 'error',
      title: t('backup.errors.tooLarge'),
      message: t('backup.errors.tooLargeHint', { limit: MAX_BACKUP_MIB }),
    };
  }
  const message = t('common.errors.loadHint');
  if (error instanceof InvalidBackupError) {
    return { tone: 'error', title: t('backup.errors.invalid'), message };
  }
  if (error instanceof BackupTooNewError) {
    return { tone: 'error', title: t('backup.errors.tooNew'), message };
  }
  return {
    tone: 'error',
    title: fallbackTitle,
    message: t('common.errors.writeHint'),
  };
}

export function BackupErrorBanner({
  error,
  fallbackTitle,
  style,
}: BackupErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  return (
    error && (
      <Banner {...describeError(error, fallbackTitle, t)} style={style} />
    )
  );
}
