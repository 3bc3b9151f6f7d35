import { createFakeFileSystem } from '../dev/fakes/fileSystem';
import { getSignedAmount } from '../src/domain/money';
import {
  analyzeCsv,
  createImportOptions,
} from '../src/services/csv/analyzeCsv';
import { readCsvFile } from '../src/services/csv/file/readCsvFile';
import { createTestDatabase } from './createTestContext';

/** `content` is the file's bytes, its text or its lines. */
export function toCsvBytes(content) {
  const joinedContent = Array.isArray(content) ? content.join('\n') : content;
  return new Uint8Array(Buffer.from(joinedContent));
}

export async function readTable(content, encoding = undefined) {
  const fileSystem = createFakeFileSystem(new Map());
  await fileSystem.writeBytes('/cache/input.csv', toCsvBytes(content));
  return readCsvFile(fileSystem, '/cache/input.csv', encoding);
}

/** Analyzes `content` with the guessed options, overridden by `options`. */
export async function analyzeContent(content, { database, ...options } = {}) {
  const table = await readTable(content);
  const defaults = { defaultCurrency: 'USD', newBookPrefix: 'Import' };
  return analyzeCsv(database ?? (await createTestDatabase()), table, {
    ...createImportOptions(table, defaults),
    ...options,
  });
}

/** Returns the plan, with its entries and their signed amounts in file order. */
export async function planImport(content, options = {}) {
  const { status, question, plan } = await analyzeContent(content, options);
  if (!plan) {
    throw new Error(`status must be ready, got ${status} ${question?.key}`);
  }
  const entries = plan.targets
    .flatMap(target => target.entries)
    .sort((first, second) => first.row.line - second.row.line);
  return {
    ...plan,
    entries,
    dates: entries.map(entry => entry.date),
    amounts: entries.map(entry =>
      getSignedAmount(entry.type, entry.amountMinor),
    ),
  };
}
