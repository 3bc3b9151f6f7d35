import { usePreventRemove } from '@react-navigation/native';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CsvFileCard } from '../../components/CsvFileCard/CsvFileCard';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { IconButton } from '../../components/IconButton/IconButton';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useCsvAnalysis, useImportCsv } from '../../hooks/useCsvImport';
import type { CsvTable } from '../../services/csv/types';
import { useScreenMetrics } from '../../styles/layout';
import { ColumnList } from './ColumnList';
import { ImportButton } from './ImportButton';
import { OpenQuestion } from './OpenQuestion';
import { PlanPreview } from './PlanPreview';
import { ReadingOptions } from './ReadingOptions';
import { ResultStep } from './ResultStep';
import { RowListSheet, type ReportKind } from './RowListSheet';
import { RowReports } from './RowReports';
import { useStyles } from './styles';
import { TargetBookChip } from './TargetBookChip';
import { useImportForm } from './useImportForm';

interface ReviewStepProps {
  fileName: string;
  /** Must not change while the step is mounted. */
  table: CsvTable;
  encodingRow: ReactElement;
  onPickFile: () => void;
}

/** On a shorter screen, the row reports scroll with the content. */
const MIN_FIXED_REPORTS_HEIGHT = 750;

export function ReviewStep({
  fileName,
  table,
  encodingRow,
  onPickFile,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, isLargeText } = useScreenMetrics();
  const form = useImportForm(table);
  const [openReport, setOpenReport] = useState<ReportKind | null>(null);
  const mutation = useImportCsv();
  const isEditable = !mutation.isPending && !mutation.result;
  const query = useCsvAnalysis(useId(), table, form.options, isEditable);
  // Leaving during the import would hide its failure.
  usePreventRemove(mutation.isPending, () => undefined);

  if (mutation.result) {
    return <ResultStep plan={mutation.result} />;
  }

  const analysis = query.data;
  const plan = analysis?.status === 'ready' ? analysis.plan : null;
  const hasFixedReports = height >= MIN_FIXED_REPORTS_HEIGHT && !isLargeText;
  const footer = (
    <>
      {plan && hasFixedReports && (
        <RowReports plan={plan} onOpen={setOpenReport} />
      )}
      <WriteErrorBanner error={mutation.error} />
      <ImportButton
        plan={plan}
        isAnalyzing={query.isFetching}
        mutation={mutation}
      />
    </>
  );
  const pickButton = isEditable && (
    <IconButton
      icon="folder-open-outline"
      label={t('csvImport.chooseAnotherFile')}
      variant="header"
      onPress={onPickFile}
    />
  );
  const bookChip = plan?.targets.length === 1 && (
    <TargetBookChip target={plan.targets[0]} form={form} />
  );
  return (
    <StackScreen
      title={t('settings.importCsv')}
      headerTrailing={pickButton}
      footer={footer}>
      <View style={!isEditable && styles.disabledContent}>
        <CsvFileCard
          fileName={fileName}
          detail={t('csvImport.rowCount', {
            count: table.rows.length + table.skippedRows.length,
          })}
          control={bookChip}
        />
        {query.isError && <LoadErrorState onRetry={query.refetch} />}
        {analysis && analysis.status !== 'ready' && (
          <OpenQuestion analysis={analysis} form={form} />
        )}
        {plan && !hasFixedReports && (
          <RowReports plan={plan} onOpen={setOpenReport} style={styles.block} />
        )}
        <ColumnList columns={table.columns} form={form} />
        {plan && <PlanPreview plan={plan} form={form} />}
        <ReadingOptions
          questions={analysis?.questions ?? []}
          plan={plan}
          form={form}
          encodingRow={encodingRow}
        />
      </View>
      {plan && openReport && (
        <RowListSheet
          kind={openReport}
          plan={plan}
          onClose={() => setOpenReport(null)}
        />
      )}
    </StackScreen>
  );
}
