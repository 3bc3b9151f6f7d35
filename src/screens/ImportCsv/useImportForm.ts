import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Book } from '../../domain/types';
import { useCurrentBook } from '../../hooks/useBooks';
import { createImportOptions } from '../../services/csv/analyzeCsv';
import { assignColumnRole } from '../../services/csv/columnRoles';
import { getBookKey } from '../../services/csv/csvFormat';
import type {
  ColumnRole,
  CsvTable,
  ImportOptions,
  ImportTarget,
  OptionalSkipReason,
  Question,
} from '../../services/csv/types';

export interface ImportForm {
  options: ImportOptions;
  setColumnRole(columnIndex: number, role: ColumnRole): void;
  setAnswer(question: Question, answer: string): void;
  setDefaultCurrency(currency: string): void;
  /** A null `book` requests a new one. */
  setTargetBook(target: ImportTarget, book: Book | null): void;
  setSkipEnabled(reason: OptionalSkipReason, isEnabled: boolean): void;
}

/** Roles whose column no answer depends on. */
const TEXT_ROLES: ColumnRole[] = ['note', 'tags', 'book', 'ignore'];

export function useImportForm(table: CsvTable): ImportForm {
  const { t } = useTranslation();
  const currentBook = useCurrentBook();
  const [options, setOptions] = useState<ImportOptions>(() => ({
    ...createImportOptions(table, {
      defaultCurrency: currentBook.currency,
      newBookPrefix: t('csvImport.import'),
    }),
    targetBookIds: { [getBookKey(currentBook.currency, '')]: currentBook.id },
  }));

  function updateOptions(changes: Partial<ImportOptions>): void {
    setOptions({ ...options, ...changes });
  }

  return {
    options,
    setColumnRole: (columnIndex, role) =>
      updateOptions({
        columnRoles: assignColumnRole(options.columnRoles, columnIndex, role),
        answers: TEXT_ROLES.includes(role) ? options.answers : {},
      }),
    setAnswer: ({ key }, answer) =>
      updateOptions({ answers: { ...options.answers, [key]: answer } }),
    setDefaultCurrency: defaultCurrency => updateOptions({ defaultCurrency }),
    setTargetBook(target, book) {
      const { currency } = book ?? target.book;
      const key = getBookKey(currency, target.bookName);
      updateOptions({
        targetBookIds: { ...options.targetBookIds, [key]: book?.id ?? null },
        defaultCurrency: target.isCurrencyAssumed
          ? currency
          : options.defaultCurrency,
      });
    },
    setSkipEnabled(reason, isEnabled) {
      const reasons = options.disabledSkipReasons;
      updateOptions({
        disabledSkipReasons: isEnabled
          ? reasons.filter(otherReason => otherReason !== reason)
          : [...reasons, reason],
      });
    },
  };
}
