import type { UseQueryResult } from '@tanstack/react-query';
import { countEntriesInRange } from '../database/csvEntries';
import type { ShareResult } from '../platform/files';
import { exportCsv, type ExportFilter } from '../services/csv/exportCsv';
import { createExportPath } from '../services/exportFiles';
import { useBooks } from './useBooks';
import { useDatabaseQuery } from './useDatabaseQuery';
import {
  useProgressMutation,
  type ProgressMutation,
} from './useProgressMutation';
import { useServiceContext } from './useServiceContext';

export function useExportEntryCount({
  bookId,
  range,
}: ExportFilter): UseQueryResult<number> {
  const books = useBooks();
  const bookIds = bookId === null ? books.map(book => book.id) : [bookId];
  return useDatabaseQuery(
    ['exportEntryCount', bookIds, range],
    database => countEntriesInRange(database, bookIds, range),
    { placeholderData: previousCount => previousCount },
  );
}

/** Writes the file, then opens the share sheet. */
export function useExportCsv(
  onErrorAfterUnmount: () => void,
): ProgressMutation<ShareResult, ExportFilter & { fileName: string }> {
  const context = useServiceContext();
  const { fileSystem, fileDialogs } = context.platform;
  return useProgressMutation(async (onProgress, { fileName, ...filter }) => {
    const path = await createExportPath(fileSystem, fileName);
    await exportCsv(context, filter, path, onProgress);
    return fileDialogs.shareFile(path, 'text/csv');
  }, onErrorAfterUnmount);
}
