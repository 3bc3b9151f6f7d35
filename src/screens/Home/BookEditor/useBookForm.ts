import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import type { BookInput } from '../../../database/books';
import { createId } from '../../../domain/ids';
import type { Book } from '../../../domain/types';
import { useBooks, useCurrentBook } from '../../../hooks/useBooks';
import {
  BOOK_COLORS,
  DEFAULT_BOOK_COLOR,
  getBookColor,
} from '../../../styles/bookColors';

export interface BookFieldProps {
  control: Control<BookInput>;
}

function findUnusedColor(books: Book[]): string {
  const usedColors = books.map(book => getBookColor(book.color));
  const unusedColor = BOOK_COLORS.find(color => !usedColors.includes(color));
  return (unusedColor ?? DEFAULT_BOOK_COLOR).base;
}

/** A new book gets its id here, so a repeated save is harmless. */
export function useBookForm(book: Book | undefined): UseFormReturn<BookInput> {
  const books = useBooks();
  const { currency } = useCurrentBook();
  const [defaultValues] = useState<BookInput>(
    () =>
      book ?? {
        id: createId(),
        name: '',
        color: findUnusedColor(books),
        currency,
      },
  );
  return useForm({ defaultValues });
}
