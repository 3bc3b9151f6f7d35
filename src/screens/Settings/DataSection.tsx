import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { toLocalDate } from '../../domain/dates';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useSettings } from '../../hooks/useSettings';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useFormatDay('monthDay');
  const { lastBackupAt } = useSettings();
  const lastBackupLabel =
    lastBackupAt === null
      ? t('settings.noBackup')
      : formatDay(toLocalDate(new Date(lastBackupAt)));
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
