import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookAvatar } from '../../components/BookAvatar/BookAvatar';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { RadioRow } from '../../components/ListRow/RadioRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useBooks } from '../../hooks/useBooks';

interface WidgetBookOptionsProps {
  /** Null, or the id of a deleted book, selects "Current book". */
  selectedBookId: string | null;
  onSelect: (bookId: string | null) => void;
}

export function WidgetBookOptions({
  selectedBookId,
  onSelect,
}: WidgetBookOptionsProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  return (
    <RowGroup title={t('settings.widgetBook')}>
      <RadioRow
        title={t('widget.currentBook')}
        subtitle={t('widget.currentBookHint')}
        leading={<IconCircle icon="swap-horizontal" tint="neutral" />}
        isSelected={!books.some(book => book.id === selectedBookId)}
        onPress={() => onSelect(null)}
      />
      {books.map(book => (
        <RadioRow
          key={book.id}
          title={book.name}
          value={book.currency}
          leading={<BookAvatar book={book} />}
          isSelected={book.id === selectedBookId}
          onPress={() => onSelect(book.id)}
        />
      ))}
    </RowGroup>
  );
}
