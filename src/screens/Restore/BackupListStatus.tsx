import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { BackupErrorBanner } from '../Backup/BackupErrorBanner';
import { styles } from './styles';

interface BackupListStatusProps {
  query: UseQueryResult;
  emptyText: string;
}

/** The content of a card while its list is loading, failed or empty. */
export function BackupListStatus({
  query,
  emptyText,
}: BackupListStatusProps): ReactElement {
  const { t } = useTranslation();
  if (query.isPending) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.skeletonRow}>
        <Skeleton width="45%" height={14} />
        <Skeleton width="20%" height={14} />
      </View>
    );
  }
  if (query.isError) {
    return (
      <View style={styles.listError}>
        <BackupErrorBanner
          error={query.error}
          fallbackTitle={t('backup.errors.list')}
        />
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={query.refetch}
        />
      </View>
    );
  }
  return <ListRow title={emptyText} titleColor="onSurfaceVariant" />;
}
