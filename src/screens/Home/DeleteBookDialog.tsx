import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import type { BookUsage } from '../../domain/books';
import type { Book } from '../../domain/types';
import { useBookUsage } from '../../hooks/useBookUsage';
import { useDeleteBook } from '../../hooks/useDeleteBook';

interface DeleteBookDialogProps {
  book: Book;
  onDeleted: () => void;
  onCancel: () => void;
}

function describeDeletedRows(
  t: TFunction,
  usage: BookUsage | undefined,
): string {
  if (!usage) {
    return t('books.deletion.unknownContents');
  }
  const { entryCount, budgetCount, recurringRuleCount } = usage;
  return [
    entryCount > 0
      ? t('books.deletion.entries', { count: entryCount })
      : t('books.deletion.noEntries'),
    budgetCount > 0 && t('books.deletion.budgets', { count: budgetCount }),
    recurringRuleCount > 0 &&
      t('books.deletion.recurringRules', { count: recurringRuleCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteBookDialog({
  book,
  onDeleted,
  onCancel,
}: DeleteBookDialogProps): ReactElement {
  const { t } = useTranslation();
  const usage = useBookUsage(book.id).data;
  const deleteBook = useDeleteBook();
  return (
    <ConfirmDialog
      title={t('books.deletion.title', { name: book.name })}
      message={`${describeDeletedRows(t, usage)} ${t('books.deletion.snapshot')}`}
      confirmLabel={t('common.delete')}
      isBusy={deleteBook.isPending}
      busyLabel={deleteBook.progressLabel}
      error={deleteBook.error}
      onConfirm={() => deleteBook.mutate(book.id, onDeleted)}
      onCancel={onCancel}
    />
  );
}
