import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookAvatar } from '../../components/BookAvatar/BookAvatar';
import { Chip } from '../../components/Chip/Chip';
import { BookGradient } from '../../components/Gradient/BookGradient';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import {
  OptionSheet,
  type SheetOption,
} from '../../components/OptionSheet/OptionSheet';
import { useBooks } from '../../hooks/useBooks';
import type { ImportTarget } from '../../services/csv/types';
import { useStyles } from './styles';
import type { ImportForm } from './useImportForm';

interface TargetBookChipProps {
  target: ImportTarget;
  form: ImportForm;
}

/** Offers only books of the target's currency, unless the file names none. */
export function TargetBookChip({
  target,
  form,
}: TargetBookChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const books = useBooks();
  const [isOpen, setIsOpen] = useState(false);
  const { id, name, color, currency } = target.book;
  const options: SheetOption<string | null>[] = [
    ...books
      .filter(book => target.isCurrencyAssumed || book.currency === currency)
      .map(book => ({
        value: book.id,
        label: book.name,
        detail: book.currency,
        leading: <BookAvatar book={book} />,
      })),
    {
      value: null,
      label: t('csvImport.newBook'),
      detail: currency,
      leading: <IconCircle icon="plus" tint="neutral" />,
    },
  ];

  function selectBook(bookId: string | null): void {
    form.setTargetBook(target, books.find(book => book.id === bookId) ?? null);
  }

  return (
    <>
      <Chip
        label={name}
        accessibleName={t('csvImport.targetBookLabel', { book: name })}
        leading={
          <View style={styles.bookDot}>
            <BookGradient color={color} isCircle />
          </View>
        }
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('csvImport.targetBook')}
          options={options}
          selectedValue={target.isNewBook ? null : id}
          onSelect={selectBook}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
