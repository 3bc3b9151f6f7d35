import type { SqlReader } from '../../database/database';
import { processInBatches } from '../batches';
import { createColumnLayout } from './columnLayout';
import { findMissingRole } from './columnRoles';
import { guessColumnRoles } from './guessColumnRoles';
import {
  buildImportPlan,
  skipUnlabelledTotal,
  type ConvertedRows,
} from './importPlan';
import { MAX_BOOK_COUNT } from './limits';
import {
  createCurrencyResolver,
  listCurrencyQuestions,
} from './questions/currency';
import { listDateQuestions } from './questions/dateOrder';
import { listSeparatorQuestions } from './questions/decimalSeparator';
import { listTypeQuestions } from './questions/entryType';
import { readRecords, type ParsedRecords } from './readRecords';
import { createRecordConverter, type RecordConverter } from './recordConverter';
import type {
  Answers,
  CsvAnalysis,
  CsvTable,
  ImportOptions,
  PlannedEntry,
  Question,
} from './types';

export function createImportOptions(
  table: CsvTable,
  defaults: Pick<ImportOptions, 'defaultCurrency' | 'newBookPrefix'>,
): ImportOptions {
  return {
    ...defaults,
    columnRoles: guessColumnRoles(table.columns),
    answers: {},
    targetBookIds: {},
    disabledSkipReasons: [],
  };
}

/** Returns the plan for `table`, or what the user must settle first. */
export async function analyzeCsv(
  reader: SqlReader,
  table: CsvTable,
  options: ImportOptions,
): Promise<CsvAnalysis> {
  const role = findMissingRole(options.columnRoles);
  if (role && table.rows.length > 0) {
    return { status: 'missingColumn', role, questions: [] };
  }
  const layout = createColumnLayout(table.columns, options.columnRoles);
  const bookNames = new Set(table.rows.map(row => layout.getCell(row, 'book')));
  if (bookNames.size > MAX_BOOK_COUNT) {
    return { status: 'tooManyBooks', questions: [] };
  }
  const resolveCurrency = createCurrencyResolver(options);
  const parsed = await readRecords(table, layout, options.disabledSkipReasons);
  const { records } = parsed;
  const questions = [
    ...listDateQuestions(records, options.answers),
    ...listCurrencyQuestions(records, resolveCurrency),
    ...listSeparatorQuestions(records, options.answers, {
      resolveCurrency,
      isOwnExport: layout.isOwnExport,
    }),
    ...listTypeQuestions(records, options.answers),
  ];
  const question = questions.find(({ answer }) => answer === undefined);
  if (question) {
    return { status: 'openQuestion', question, questions };
  }

  const answers = collectAnswers(questions);
  const convertRecord = createRecordConverter(layout, answers, resolveCurrency);
  const converted = await convertRecords(parsed, convertRecord);
  const keepsTotals =
    layout.isOwnExport || options.disabledSkipReasons.includes('total');
  const rows = keepsTotals ? converted : skipUnlabelledTotal(converted);
  const plan = await buildImportPlan(reader, rows, options);
  return { status: 'ready', plan, questions };
}

function collectAnswers(questions: Question[]): Answers {
  return questions.reduce<Answers>(
    (answers, { key, answer }) => Object.assign(answers, { [key]: answer }),
    {},
  );
}

async function convertRecords(
  parsed: ParsedRecords,
  convertRecord: RecordConverter,
): Promise<ConvertedRows> {
  const skippedRows = [...parsed.skippedRows];
  const entries: PlannedEntry[] = [];
  await processInBatches(parsed.records, batch => {
    for (const record of batch) {
      const result = convertRecord(record);
      if (typeof result === 'string') {
        skippedRows.push({ ...record.row, reason: result });
      } else {
        entries.push(result);
      }
    }
  });
  return { entries, skippedRows };
}
