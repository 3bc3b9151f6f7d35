import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { useDeleteWithUndo } from '../../components/EntryList/useDeleteWithUndo';
import { getEntryTitle } from '../../components/EntryRow/rowEntry';
import { getSignedAmount } from '../../domain/money';
import type { Book, Entry } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';

interface DeleteEntryDialogProps {
  entry: Entry;
  book: Book;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteEntryDialog({
  entry,
  book,
  onDeleted,
  onCancel,
}: DeleteEntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSignedAmount } = useFormatter();
  const deleteWithUndo = useDeleteWithUndo();
  const deleteMutation = useMutation({
    // The failure notice is behind the sheet, so the dialog needs an error.
    mutationFn: async () => {
      if (!(await deleteWithUndo(entry, book.currency))) {
        throw new Error(`Deleting the entry with id "${entry.id}" failed`);
      }
    },
    onSuccess: onDeleted,
  });
  const signedAmount = getSignedAmount(entry.type, entry.amountMinor);
  return (
    <ConfirmDialog
      title={t('editor.deleteEntry.title')}
      message={t('editor.deleteEntry.message', {
        title: getEntryTitle(t, entry),
        amount: formatSignedAmount(signedAmount, book.currency),
        date: formatDate(entry.date, 'monthDay'),
        book: book.name,
      })}
      confirmLabel={t('common.delete')}
      isBusy={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate()}
      onCancel={onCancel}
    />
  );
}
