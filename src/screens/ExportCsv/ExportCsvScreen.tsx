import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookAvatar } from '../../components/BookAvatar/BookAvatar';
import { CsvFileCard } from '../../components/CsvFileCard/CsvFileCard';
import { DateRangeControl } from '../../components/DateRangeControl/DateRangeControl';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { RadioRow } from '../../components/ListRow/RadioRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { getMonthRange } from '../../domain/dates';
import { useBooks, useCurrentBook } from '../../hooks/useBooks';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { getExportFileName } from '../../services/csv/exportFileName';
import { ExportFooter } from './ExportFooter';

export function ExportCsvScreen(): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const currentBook = useCurrentBook();
  const [selectedMonth] = useSelectedMonth();
  const [bookId, setBookId] = useState<string | null>(currentBook.id);
  const [range, setRange] = useState(getMonthRange(selectedMonth));
  const bookName = books.find(book => book.id === bookId)?.name ?? null;
  const fileName = getExportFileName(bookName, range);

  return (
    <StackScreen
      title={t('settings.exportCsv')}
      footer={<ExportFooter filter={{ bookId, range }} fileName={fileName} />}>
      <RowGroup title={t('csvExport.book')}>
        <RadioRow
          title={t('common.allBooks')}
          leading={<IconCircle icon="book-multiple-outline" tint="neutral" />}
          isSelected={bookId === null}
          onPress={() => setBookId(null)}
        />
        {books.map(book => (
          <RadioRow
            key={book.id}
            title={book.name}
            leading={<BookAvatar book={book} />}
            isSelected={book.id === bookId}
            onPress={() => setBookId(book.id)}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('csvExport.dateRange')} />
      <DateRangeControl range={range} onChange={setRange} />
      <CsvFileCard fileName={fileName} detail={t('csvExport.fileHint')} />
    </StackScreen>
  );
}
