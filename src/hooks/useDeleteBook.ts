import { deleteBook } from '../database/books';
import { runWithAutomaticBackup } from '../services/backup/automaticBackups';
import {
  useProgressMutation,
  type ProgressMutation,
} from './useProgressMutation';
import { useServiceContext } from './useServiceContext';

export function useDeleteBook(): ProgressMutation<void, string> {
  const context = useServiceContext();
  return useProgressMutation((onProgress, bookId) =>
    runWithAutomaticBackup(
      context,
      'bookDelete',
      () => deleteBook(context.database, bookId),
      { onProgress },
    ),
  );
}
