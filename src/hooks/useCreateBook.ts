import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createBook, type BookInput } from '../database/books';
import { useDatabase } from './useServiceContext';

export function useCreateBook(): UseMutationResult<void, Error, BookInput> {
  const database = useDatabase();
  return useMutation({ mutationFn: book => createBook(database, book) });
}
