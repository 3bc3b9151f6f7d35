import { planImport, readTable } from '../../../../test/csvImport';
import { MAX_FILE_MEBIBYTES, MAX_ROW_COUNT } from '../limits';

const HEADER = 'Date,Note,Amount';
const COFFEE = '2026-10-01,Coffee,-3.50';
const SALARY = '2026-10-02,Salary,900';
const LINES = [HEADER, COFFEE, SALARY];
const TEXT = LINES.join('\n');

describe('layout', () => {
  it.each([
    [
      'semicolons and decimal commas',
      TEXT.replaceAll(',', ';').replace('.', ','),
    ],
    ['tabs', TEXT.replaceAll(',', '\t')],
    [
      'padding and uppercase names',
      ['DATE , NOTE , AMOUNT ', COFFEE.replaceAll(',', ' , '), SALARY],
    ],
    [
      'padding before quotes',
      LINES.map(line => `"${line.replaceAll(',', '", "')}"`),
    ],
    ['CRLF line ends', LINES.join('\r\n')],
    ['CR line ends', LINES.join('\r')],
    ['mixed line ends', `${HEADER}\r\n${COFFEE}\n${SALARY}\r\n`],
    ['two byte order marks', `\uFEFF\uFEFF${TEXT}`],
    ['a sep= line', `sep=;\n${TEXT.replaceAll(',', ';')}`],
    ['title rows', ['My spending', 'From:,2026-10-01', '', ...LINES]],
    ['empty rows', [HEADER, '', COFFEE, ' ', ',,', SALARY, '']],
    ['trailing delimiters', [HEADER, `${COFFEE},`, `${SALARY},`]],
    ['unknown column names', ['Kiedy,Opis,Kwota', COFFEE, SALARY]],
    ['no header', [COFFEE, SALARY]],
    ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ])('reads a file with %s', async (_description, content) => {
    const { entries, skippedRows } = await planImport(content);

    expect(entries).toMatchObject([
      { date: '2026-10-01', note: 'Coffee', type: 'expense', amountMinor: 350 },
      {
        date: '2026-10-02',
        note: 'Salary',
        type: 'income',
        amountMinor: 90000,
      },
    ]);
    expect(skippedRows).toEqual([]);
  });

  it.each([
    ['2026-10-01,"Unclosed,-1', 'unclosedQuote'],
    ['2026-10-01,"Joe" diner,-1', 'unclosedQuote'],
    ['2026-10-01,Tea,-1,50', 'fieldCountMismatch'],
    ['date,note,amount', 'repeatedHeader'],
  ])('skips only the row %s', async (line, reason) => {
    const lastLine = '2026-10-02,"Salary",900';

    const plan = await planImport([HEADER, COFFEE, line, lastLine]);

    expect(plan.amounts).toEqual([-350, 90000]);
    expect(plan.skippedRows).toMatchObject([{ line: 3, reason }]);
  });

  it('keeps the rows between two stray quotes', async () => {
    const plan = await planImport([
      HEADER,
      '2026-10-01,"Nails,-1',
      COFFEE,
      '2026-10-03,Screws 2",-2',
    ]);

    expect(plan.amounts).toEqual([-350, -200]);
    expect(plan.skippedRows).toMatchObject([
      { line: 2, reason: 'unclosedQuote' },
    ]);
  });

  it('skips a second table with other columns', async () => {
    const plan = await planImport([
      HEADER,
      COFFEE,
      'Date,Amount,Balance',
      '2026-10-02,-1,95',
    ]);

    expect(plan.amounts).toEqual([-350]);
    expect(plan.skippedRows).toMatchObject([
      { line: 3, reason: 'outsideTable' },
      { line: 4, reason: 'outsideTable' },
    ]);
  });

  it('keeps cells and line numbers across chunk boundaries', async () => {
    const notes = Array.from({ length: 9000 }, (_, index) => `"a"\n${index}`);
    const lines = notes.map(
      note => `2026-10-01,"${note.replaceAll('"', '""')}",-1`,
    );

    const { rows } = await readTable([HEADER, ...lines].join('\r\n'));

    expect(rows).toEqual(
      notes.map((note, index) => ({
        line: 2 + index * 2,
        cells: ['2026-10-01', note, '-1'],
      })),
    );
  });
});

describe('encoding', () => {
  it.each([
    ['windows-1252', [0x43, 0x61, 0x66, 0xe9, 0x80], 'Café€'],
    ['euc-kr', [0xbd, 0xc4, 0xba, 0xf1], '식비'],
  ])(
    'decodes %s only when it is selected',
    async (encoding, noteBytes, note) => {
      const bytes = Buffer.concat([
        Buffer.from('2026-10-01,-1,'),
        Buffer.from(noteBytes),
      ]);

      await expect(readTable(bytes)).rejects.toMatchObject({
        reason: 'undecodable',
      });
      expect((await readTable(bytes, encoding)).rows[0].cells[2]).toBe(note);
    },
  );

  it('prefers a byte order mark to the selected encoding', async () => {
    const { rows } = await readTable('\uFEFF2026-10-01,-1,Café', 'euc-kr');

    expect(rows[0].cells[2]).toBe('Café');
  });
});

describe('refused files', () => {
  it.each([
    ['an empty file', '', 'noRows'],
    ['a header without rows', HEADER, 'noRows'],
    ['an .xlsx file', 'PK\x03\x04\x14\x00', 'notText'],
    [
      'UTF-16 without a byte order mark',
      Buffer.from(TEXT, 'utf16le'),
      'undecodable',
    ],
    [
      'hundreds of malformed rows',
      '2026-10-01,"a"b,-1\n'.repeat(300),
      'malformedQuotes',
    ],
    ['too many columns', COFFEE + ',x'.repeat(200), 'tooManyColumns'],
    [
      'too many rows',
      HEADER + `\n${COFFEE}`.repeat(MAX_ROW_COUNT + 1),
      'tooManyRows',
    ],
    [
      'too many bytes',
      Buffer.alloc(MAX_FILE_MEBIBYTES * 2 ** 20 + 1),
      'tooLarge',
    ],
  ])('refuses %s', async (_description, content, reason) => {
    await expect(readTable(content)).rejects.toMatchObject({ reason });
  });

  it('accepts exactly the maximum row count', async () => {
    const { rows } = await readTable(
      HEADER + `\n${COFFEE}`.repeat(MAX_ROW_COUNT),
    );

    expect(rows).toHaveLength(MAX_ROW_COUNT);
  });
});
