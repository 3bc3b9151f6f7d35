import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createId } from '../domain/ids';
import type { PickedFile } from '../platform/files';
import { runWithAutomaticBackup } from '../services/backup/automaticBackups';
import { scaleProgress } from '../services/backup/progress';
import { analyzeCsv } from '../services/csv/analyzeCsv';
import { readCsvFile } from '../services/csv/file/readCsvFile';
import { importCsv } from '../services/csv/importCsv';
import type {
  CsvAnalysis,
  CsvTable,
  ImportOptions,
  ImportPlan,
} from '../services/csv/types';
import { useDatabaseQuery } from './useDatabaseQuery';
import {
  useProgressMutation,
  type ProgressMutation,
} from './useProgressMutation';
import { usePlatform, useServiceContext } from './useServiceContext';

export interface CsvFile extends PickedFile {
  /** Differs for each pick, even of the same file. */
  id: string;
}

/** The automatic backup's fraction of the import's progress. */
const BACKUP_FRACTION = 0.25;

/** Its result is null when the user cancels. */
export function usePickCsvFile(): ProgressMutation<CsvFile | null, void> {
  const { fileDialogs } = usePlatform();
  return useProgressMutation(async () => {
    const file = await fileDialogs.pickFile();
    return file && { ...file, id: createId() };
  });
}

export function useCsvTable(
  file: CsvFile,
  encoding: string,
): UseQueryResult<CsvTable> {
  const { fileSystem } = usePlatform();
  return useQuery({
    queryKey: ['csvTable', file.id, encoding],
    queryFn: () => readCsvFile(fileSystem, file.path, encoding),
    gcTime: 0,
  });
}

/** `tableId` stands for `table` in the query key, which is serialized. */
export function useCsvAnalysis(
  tableId: string,
  table: CsvTable,
  options: ImportOptions,
  isEnabled: boolean,
): UseQueryResult<CsvAnalysis> {
  return useDatabaseQuery<CsvAnalysis>(
    ['csvAnalysis', tableId, options],
    database => analyzeCsv(database, table, options),
    { enabled: isEnabled, gcTime: 0, placeholderData: keepPreviousData },
  );
}

/** Its result is the plan that was imported. */
export function useImportCsv(): ProgressMutation<ImportPlan, ImportPlan> {
  const context = useServiceContext();
  return useProgressMutation(async (onProgress, plan) => {
    const onWriteProgress = scaleProgress(onProgress, BACKUP_FRACTION, 1);
    await runWithAutomaticBackup(
      context,
      'csvImport',
      () => importCsv(context.database, plan, onWriteProgress),
      { onProgress: scaleProgress(onProgress, 0, BACKUP_FRACTION) },
    );
    return plan;
  });
}
