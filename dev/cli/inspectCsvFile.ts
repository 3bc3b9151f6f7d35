import { readFile, stat } from 'node:fs/promises';
import { createI18n } from '../../src/locales/i18n';
import {
  describeBlockedAnalysis,
  describeFileError,
  type BlockedAnalysis,
} from '../../src/screens/ImportCsv/messages';
import {
  analyzeCsv,
  createImportOptions,
} from '../../src/services/csv/analyzeCsv';
import { assignColumnRole } from '../../src/services/csv/columnRoles';
import { CsvFileError } from '../../src/services/csv/file/CsvFileError';
import { readCsvFile } from '../../src/services/csv/file/readCsvFile';
import { summarizeEntries } from '../../src/services/csv/summarizeEntries';
import type {
  CsvTable,
  ImportOptions,
  ImportPlan,
} from '../../src/services/csv/types';
import { createNodeContext } from '../createNodeContext';
import {
  OPTION_USAGES,
  parseInspectArguments,
  type InspectArguments,
} from './inspectCsvArguments';

const { t } = createI18n('en');

/**
 * Reports what importing the file named in `args` would add to an empty app.
 * Rejects with the question or error that the screen would show.
 */
export async function inspectCsvFile(args: string[]): Promise<object> {
  const parsedArguments = parseInspectArguments(args);
  const table = await readTable(parsedArguments);
  const { database } = await createNodeContext();
  const options = buildOptions(table, parsedArguments);
  const analysis = await analyzeCsv(database, table, options);
  if (analysis.status !== 'ready') {
    throw new Error(formatQuestion(table, analysis));
  }
  return buildReport(analysis.plan);
}

function readTable({ path, encoding }: InspectArguments): Promise<CsvTable> {
  const fileSystem: Parameters<typeof readCsvFile>[0] = {
    getFileSize: async filePath => (await stat(filePath)).size,
    readBytes: async filePath => new Uint8Array(await readFile(filePath)),
  };
  return readCsvFile(fileSystem, path, encoding).catch(error => {
    if (!(error instanceof CsvFileError)) {
      throw error;
    }
    const { title, message } = describeFileError(t, error, encoding);
    const usage = `\nAnswer with ${OPTION_USAGES.encoding}`;
    throw new Error(
      `${title}. ${message}${error.reason === 'undecodable' ? usage : ''}`,
    );
  });
}

function buildOptions(
  table: CsvTable,
  { currency, columns, answers }: InspectArguments,
): ImportOptions {
  const options = createImportOptions(table, {
    defaultCurrency: currency,
    newBookPrefix: t('csvImport.import'),
  });
  let { columnRoles } = options;
  for (const { role, index } of columns) {
    if (!table.columns[index]) {
      throw new RangeError(
        `--columns index must be 0 to ${table.columns.length - 1}, got ${index}`,
      );
    }
    columnRoles = assignColumnRole(columnRoles, index, role);
  }
  return { ...options, columnRoles, answers };
}

function formatQuestion(table: CsvTable, analysis: BlockedAnalysis): string {
  const { title, message } = describeBlockedAnalysis(t, analysis);
  if (analysis.status === 'openQuestion') {
    const usage = OPTION_USAGES[analysis.question.kind];
    return `${title} ${message}\nAnswer with ${usage}`;
  }
  const columnLines = table.columns.map(
    ({ name, sampleValues }, index) =>
      `  ${index}: ${[name, sampleValues[0]].filter(Boolean).join(', e.g. ')}`,
  );
  const usageLine = `Answer with ${OPTION_USAGES.columns}`;
  return [title, ...columnLines, usageLine].join('\n');
}

function buildReport(plan: ImportPlan): object {
  const entries = plan.targets.flatMap(target => target.entries);
  const { incomeCount, expenseCount, firstDate, lastDate } =
    summarizeEntries(entries);
  const currencies = new Set(plan.targets.map(({ book }) => book.currency));
  const totals = Array.from(currencies, currency => {
    const { incomeMinor, expenseMinor } = summarizeEntries(
      entries.filter(entry => entry.currency === currency),
    );
    return [currency, { incomeMinor, expenseMinor }];
  });
  return {
    incomeCount,
    expenseCount,
    firstDate,
    lastDate,
    totals: Object.fromEntries(totals),
    skippedRows: plan.skippedRows.map(({ line, reason }) => ({ line, reason })),
    adjustedRows: plan.adjustedRows.map(({ line, reason }) => ({
      line,
      reason,
    })),
  };
}
