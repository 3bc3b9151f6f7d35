import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveBook, type BookInput } from '../database/books';
import { useDatabase } from './useServiceContext';

export function useSaveBook(): UseMutationResult<void, Error, BookInput> {
  const database = useDatabase();
  return useMutation({ mutationFn: book => saveBook(database, book) });
}
