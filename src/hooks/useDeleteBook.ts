import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteBook } from '../database/books';
import { runWithAutomaticBackup } from '../services/backup/automaticBackups';
import { useServiceContext } from './useServiceContext';

export function useDeleteBook(): UseMutationResult<void, Error, string> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: bookId =>
      runWithAutomaticBackup(context, 'bookDelete', () =>
        deleteBook(context.database, bookId),
      ),
  });
}
