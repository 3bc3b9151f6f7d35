import Papa from 'papaparse';
import {
  buildBook,
  buildEntry,
  buildLocale,
  TEST_BOOK,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { ALL_TIME, getMonthRange, getYearRange } from '../../domain/dates';
import { BATCH_SIZE } from '../batches';
import { exportCsv } from './exportCsv';
import { getExportFileName } from './exportFileName';

const OUTPUT_PATH = '/cache/export.csv';

async function exportText(contextOptions, filter = {}, onProgress) {
  const context = await createTestContext(contextOptions);
  const fullFilter = { bookId: null, range: ALL_TIME, ...filter };
  await exportCsv(context, fullFilter, OUTPUT_PATH, onProgress);
  const bytes = await context.platform.fileSystem.readBytes(OUTPUT_PATH);
  return Buffer.from(bytes).toString();
}

async function exportRows(...parameters) {
  const text = await exportText(...parameters);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('exportCsv', () => {
  it('writes a byte order mark, the header and CRLF line ends', async () => {
    const entry = buildEntry({ tagNames: ['lunch', 'food'], note: 'Pizza' });

    expect(await exportText({ entries: [entry] })).toBe(
      '\uFEFFdate,book,type,amount,currency,tags,note\r\n' +
        '2026-10-22,Household,expense,10.00,USD,#lunch #food,Pizza\r\n',
    );
  });

  it.each([
    ['EUR', 11859, '118.59'],
    ['KRW', 500000, '500000'],
    ['BHD', 1005, '1.005'],
    ['USD', 999_999_999_999, '9999999999.99'],
  ])(
    'writes %s %d as %s on a German phone',
    async (currency, amountMinor, amount) => {
      const rows = await exportRows({
        books: [{ ...TEST_BOOK, currency }],
        entries: [buildEntry({ amountMinor })],
        locale: buildLocale('de-DE', 'EUR'),
      });

      expect(rows).toMatchObject([{ amount, currency }]);
    },
  );

  it('keeps a note with a comma, quotes and a line break in one field', async () => {
    const note = 'a,"b"\nc';

    const [row] = await exportRows({ entries: [buildEntry({ note })] });

    expect(Object.keys(row)).toHaveLength(7);
    expect(row.note).toBe(note);
  });

  it.each(['=1+1\nsecond line', '+49', '-5', '@name', ' =1', '\t1', "'quoted"])(
    'escapes the note %j with an apostrophe',
    async note => {
      const [row] = await exportRows({ entries: [buildEntry({ note })] });

      expect(row.note).toBe(`'${note}`);
    },
  );

  it('escapes a book name that starts like a formula', async () => {
    const books = [{ ...TEST_BOOK, name: '=SUM(A1)' }];

    const [row] = await exportRows({ books, entries: [buildEntry()] });

    expect(row.book).toBe("'=SUM(A1)");
  });

  it('writes only the selected book and range, oldest first', async () => {
    const trip = buildBook();
    const dates = ['2026-11-01', '2026-10-31', '2026-10-01', '2026-09-30'];
    const entries = [
      ...dates.map(date => buildEntry({ date })),
      buildEntry({ bookId: trip.id }),
    ];

    const rows = await exportRows(
      { books: [TEST_BOOK, trip], entries },
      { bookId: TEST_BOOK.id, range: getMonthRange('2026-10') },
    );

    expect(rows.map(row => row.date)).toEqual(['2026-10-01', '2026-10-31']);
  });

  it('writes each entry once when one date spans several pages', async () => {
    const notes = Array.from(
      { length: BATCH_SIZE * 2 },
      (_, index) => `${index}`,
    );
    const entries = notes.map(note => buildEntry({ note }));
    const onProgress = jest.fn();

    const rows = await exportRows({ entries }, {}, onProgress);

    expect(rows.map(row => row.note)).toEqual(notes);
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

describe('getExportFileName', () => {
  const customRange = { startDate: '2026-10-02', endDate: '2026-10-09' };

  it.each([
    ['Household', getMonthRange('2026-10'), 'household-2026-10.csv'],
    ['서울 여행', getYearRange(2026), '서울-여행-2026.csv'],
    ['../a:b', customRange, 'a-b-2026-10-02_2026-10-09.csv'],
    ['✈️', ALL_TIME, 'hashpenny.csv'],
    [null, ALL_TIME, 'hashpenny.csv'],
  ])('names the file of the book %j', (bookName, range, expectedName) => {
    expect(getExportFileName(bookName, range)).toBe(expectedName);
  });
});
