import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { showNotice } from '../../components/Notice/showNotice';
import { useExportCsv, useExportEntryCount } from '../../hooks/useCsvExport';
import type { ShareResult } from '../../platform/files';
import type { ExportFilter } from '../../services/csv/exportCsv';

interface ExportFooterProps {
  filter: ExportFilter;
  fileName: string;
}

export function ExportFooter({
  filter,
  fileName,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { data: entryCount } = useExportEntryCount(filter);
  const { mutate, isPending, progressLabel, error } = useExportCsv(() =>
    showNotice({ message: t('csvExport.failedTitle'), icon: 'alert-circle' }),
  );

  function getButtonLabel(): string {
    if (entryCount === undefined) {
      return t('csvExport.export');
    }
    return entryCount === 0
      ? t('csvExport.noEntries')
      : t('csvExport.exportCount', { count: entryCount });
  }

  function reportResult(result: ShareResult): void {
    if (result === 'shared') {
      showNotice({
        message: t('csvExport.succeeded'),
        icon: 'check-circle-outline',
      });
    }
  }

  return (
    <>
      {error && (
        <Banner
          tone="error"
          title={t('csvExport.failedTitle')}
          message={t('common.errors.writeHint')}
        />
      )}
      <Button
        label={getButtonLabel()}
        icon={entryCount === 0 ? undefined : 'export-variant'}
        isDisabled={entryCount === 0}
        isBusy={isPending}
        busyLabel={progressLabel}
        onPress={() => mutate({ ...filter, fileName }, reportResult)}
      />
    </>
  );
}
