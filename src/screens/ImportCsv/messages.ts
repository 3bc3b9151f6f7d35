import type { TFunction } from 'i18next';
import { CsvFileError } from '../../services/csv/file/CsvFileError';
import {
  MAX_BOOK_COUNT,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEBIBYTES,
  MAX_ROW_COUNT,
} from '../../services/csv/limits';
import type { CsvAnalysis, Question } from '../../services/csv/types';

interface Message {
  title: string;
  message: string;
}

export type BlockedAnalysis = Exclude<CsvAnalysis, { status: 'ready' }>;

export function describeFileError(
  t: TFunction,
  error: unknown,
  encoding: string = '',
): Message {
  const reason = error instanceof CsvFileError ? error.reason : 'unreadable';
  return {
    title: t(`csvImport.errors.${reason}.title`, {
      encoding: encoding.toUpperCase(),
      maxSize: MAX_FILE_MEBIBYTES,
      maxRowCount: MAX_ROW_COUNT,
      maxColumnCount: MAX_COLUMN_COUNT,
    }),
    message: t(`csvImport.errors.${reason}.hint`),
  };
}

/** Describes the input that `analysis` needs before it can yield a plan. */
export function describeBlockedAnalysis(
  t: TFunction,
  analysis: BlockedAnalysis,
): Message {
  switch (analysis.status) {
    case 'missingColumn':
      return {
        title: t(`csvImport.missingColumn.${analysis.role}`),
        message: t('csvImport.missingColumn.hint', {
          role: t(`csvImport.roles.${analysis.role}`),
        }),
      };
    case 'tooManyBooks':
      return {
        title: t('csvImport.errors.tooManyBooks.title', {
          maxBookCount: MAX_BOOK_COUNT,
        }),
        message: t('csvImport.errors.tooManyBooks.hint'),
      };
    case 'openQuestion': {
      const { kind, example } = analysis.question;
      return {
        title: t(`csvImport.questions.${kind}.title`, example),
        message: t('csvImport.questionExample', example),
      };
    }
  }
}

export function getQuestionName(t: TFunction, question: Question): string {
  return t(`csvImport.questions.${question.kind}.name`, question.example);
}

/** A currency code is its own label. */
export function listChoiceOptions(
  t: TFunction,
  question: Question,
): { value: string; label: string }[] {
  const labels: Record<string, string | undefined> = {
    expense: t('common.expense'),
    income: t('common.income'),
    transfer: t('csvImport.choices.transfer'),
    dmy: t('csvImport.choices.dmy'),
    mdy: t('csvImport.choices.mdy'),
    ymd: t('csvImport.choices.ymd'),
    point: t('csvImport.choices.point'),
    comma: t('csvImport.choices.comma'),
    negative: t('csvImport.choices.negative'),
    positive: t('csvImport.choices.positive'),
    none: t('csvImport.choices.none'),
  };
  return question.choices.map(value => ({
    value,
    label: labels[value] ?? value,
  }));
}
