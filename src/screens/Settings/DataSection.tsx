import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { toLocalDate } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';

function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  if (lastBackupAt === null) {
    return t('settings.noBackup');
  }
  const date = toLocalDate(new Date(lastBackupAt));
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'monthDay' : 'monthDayYear');
}

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <RowGroup title={t('settings.data')}>
      <ListRow
        title={t('settings.backup')}
        value={lastBackupLabel}
        leading={<IconCircle icon="cloud-upload-outline" tint="green" />}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title={t('settings.restore')}
        leading={<IconCircle icon="backup-restore" tint="green" />}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        title={t('settings.exportCsv')}
        leading={<IconCircle icon="tray-arrow-up" tint="green" />}
        onPress={() => navigation.navigate('ExportCsv')}
      />
      <ListRow
        title={t('settings.importCsv')}
        leading={<IconCircle icon="tray-arrow-down" tint="green" />}
        onPress={() => navigation.navigate('ImportCsv')}
      />
    </RowGroup>
  );
}
