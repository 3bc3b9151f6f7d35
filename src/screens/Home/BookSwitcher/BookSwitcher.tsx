import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { WriteErrorBanner } from '../../../components/WriteErrorBanner/WriteErrorBanner';
import { getMonthKey } from '../../../domain/dates';
import type { Book } from '../../../domain/types';
import { useBooks } from '../../../hooks/useBooks';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePlatform } from '../../../hooks/useServiceContext';
import { useUpdateSettings } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { BookEditor } from '../BookEditor/BookEditor';
import { DeleteBookDialog } from '../DeleteBookDialog';
import { BookMenu, type BookAction } from './BookMenu';
import { BookOption } from './BookOption';
import { useStyles } from './styles';

/** The overlay that is open above the switcher. */
type ChildOverlay =
  | { kind: 'create' }
  | { kind: 'menu'; book: Book; cardTop: number }
  | { kind: BookAction; book: Book };

export function BookSwitcher({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = usePlatform();
  const books = useBooks();
  const month = useFormatter().formatMonth(getMonthKey(useToday()), 'month');
  const updateSettings = useUpdateSettings();
  const [child, setChild] = useState<ChildOverlay | null>(null);

  function closeChild(): void {
    setChild(null);
  }

  function openMenu(book: Book, cardTop: number): void {
    device.triggerHaptic();
    setChild({ kind: 'menu', book, cardTop });
  }

  function selectBook(book: Book): void {
    // Releasing a long press can also complete the press that started it.
    if (child === null) {
      updateSettings.mutate({ currentBookId: book.id }, { onSuccess: onClose });
    }
  }

  return (
    <>
      <BottomSheet
        title={t('books.title')}
        subtitle={t('books.monthBalances', { month })}
        onClose={onClose}
        footer={
          <>
            <AppText
              variant="footnote"
              color="onSurfaceVariant"
              style={styles.hint}>
              {t('books.longPressHint')}
            </AppText>
            <WriteErrorBanner error={updateSettings.error} />
            <Button
              label={t('books.newBook')}
              icon="plus"
              onPress={() => setChild({ kind: 'create' })}
            />
          </>
        }>
        <View style={styles.list}>
          {books.map(book => (
            <BookOption
              key={book.id}
              book={book}
              onPress={() => selectBook(book)}
              onLongPress={cardTop => openMenu(book, cardTop)}
              onAction={kind => setChild({ kind, book })}
            />
          ))}
        </View>
      </BottomSheet>
      {child?.kind === 'menu' && (
        <BookMenu
          book={child.book}
          cardTop={child.cardTop}
          onAction={kind => setChild({ kind, book: child.book })}
          onClose={closeChild}
        />
      )}
      {child?.kind === 'create' && (
        <BookEditor onSaved={onClose} onClose={closeChild} />
      )}
      {child?.kind === 'edit' && (
        <BookEditor
          book={child.book}
          onSaved={closeChild}
          onClose={closeChild}
        />
      )}
      {child?.kind === 'delete' && (
        <DeleteBookDialog
          book={child.book}
          onDeleted={closeChild}
          onCancel={closeChild}
        />
      )}
    </>
  );
}
