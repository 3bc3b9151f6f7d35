import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { useProgressMutation } from '../../hooks/useProgressMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { linkRemote } from '../../services/backup/remoteBackups';
import { BackupErrorBanner } from './BackupErrorBanner';
import { LEADING_ICON_DIAMETER, styles } from './styles';

interface ConnectDropboxCardProps {
  /** The error of the request that unlinked the account. */
  unlinkCause: Error | null;
  /** Called when linking starts. */
  onLink?: () => void;
}

export function DropboxIcon(): ReactElement {
  return (
    <IconCircle icon="dropbox" tint="blue" diameter={LEADING_ICON_DIAMETER} />
  );
}

export function ConnectDropboxCard({
  unlinkCause,
  onLink,
}: ConnectDropboxCardProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const link = useProgressMutation(() => {
    onLink?.();
    return linkRemote(context);
  });
  return (
    <Card>
      <ListRow
        title={t('backup.dropbox.notConnected')}
        subtitle={t('backup.dropbox.notConnectedHint')}
        leading={<DropboxIcon />}
      />
      <BackupErrorBanner
        error={link.error ?? unlinkCause}
        fallbackTitle={t('backup.errors.connect')}
        style={styles.cardBlock}
      />
      <Button
        label={t('backup.dropbox.connect')}
        icon="link-variant"
        variant="secondary"
        isCompact
        isBusy={link.isPending}
        onPress={link.mutate}
        style={styles.cardBlock}
      />
    </Card>
  );
}
