import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { DiscardChangesDialog } from '../../../components/ConfirmDialog/DiscardChangesDialog';
import { WriteErrorBanner } from '../../../components/WriteErrorBanner/WriteErrorBanner';
import { canDeleteBook, normalizeBookName } from '../../../domain/books';
import type { Book } from '../../../domain/types';
import { useBooks } from '../../../hooks/useBooks';
import { useCreateBook } from '../../../hooks/useCreateBook';
import { useSaveBook } from '../../../hooks/useSaveBook';
import { DeleteBookDialog } from '../DeleteBookDialog';
import { BookFields } from './BookFields';
import { useStyles } from './styles';
import { useBookForm } from './useBookForm';

interface BookEditorProps {
  /** Omitted for a new book. */
  book?: Book;
  onSaved: () => void;
  onClose: () => void;
}

export function BookEditor({
  book,
  onSaved,
  onClose,
}: BookEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const books = useBooks();
  const { control, handleSubmit, formState } = useBookForm(book);
  const saveBook = useSaveBook();
  const createBook = useCreateBook();
  const mutation = book ? saveBook : createBook;
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null);

  const submitForm = handleSubmit(values =>
    mutation.mutate(
      { ...values, name: normalizeBookName(values.name) },
      { onSuccess: onSaved },
    ),
  );

  return (
    <>
      <BottomSheet
        isFullHeight
        isScrollable={false}
        title={book ? t('books.editBook') : t('books.newBook')}
        onClose={formState.isDirty ? () => setDialog('discard') : onClose}
        footer={
          <>
            <WriteErrorBanner error={mutation.error} />
            <View style={styles.buttons}>
              {book && canDeleteBook(books) && (
                <Button
                  label={t('common.delete')}
                  icon="trash-can-outline"
                  variant="destructiveTonal"
                  onPress={() => setDialog('delete')}
                />
              )}
              <Button
                label={t('common.save')}
                isBusy={mutation.isPending}
                onPress={submitForm}
                style={styles.saveButton}
              />
            </View>
          </>
        }>
        <BookFields control={control} />
      </BottomSheet>
      {dialog === 'discard' && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && book && (
        <DeleteBookDialog
          book={book}
          onDeleted={onClose}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}
