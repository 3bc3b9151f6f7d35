import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspectCsvFile } from './inspectCsvFile';

let directory;
let path;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'inspect-csv-'));
  path = join(directory, 'card.csv');
  const text = '03/09/2026;Café;4,80;95,20\n04/09/2026;Bus;n/a;95,20';
  await writeFile(path, text, 'latin1');
});

afterAll(() => rm(directory, { recursive: true }));

function inspectWith(optionText) {
  return inspectCsvFile([path, ...optionText.split(' ')]);
}

it('reports counts, totals and skipped rows', async () => {
  const report = await inspectWith(
    '--encoding windows-1252 --columns amount=2 --date-order dmy --unsigned expense --currency EUR',
  );

  expect(report).toEqual({
    incomeCount: 0,
    expenseCount: 1,
    firstDate: '2026-09-03',
    lastDate: '2026-09-03',
    totals: { EUR: { incomeMinor: 0, expenseMinor: 480 } },
    skippedRows: [{ line: 2, reason: 'unreadableAmount' }],
    adjustedRows: [],
  });
});

it.each([
  ['--currency EUR', 'The text of this file is not UTF-8'],
  ['--encoding latin1', 'Which column holds the amount?'],
  [
    '--encoding latin1 --columns amount=2',
    'In which order are day and month? Line 1 has “03/09/2026”.',
  ],
  [
    '--encoding latin1 --columns amount=9',
    '--columns index must be 0 to 3, got 9',
  ],
  ['--unsigned both', '--unsigned takes expense, income; got "both"'],
])('rejects %s with a message', async (optionText, message) => {
  await expect(inspectWith(optionText)).rejects.toThrow(message);
});
