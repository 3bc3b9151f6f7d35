import { analyzeContent, planImport } from '../../../test/csvImport';
import { MAX_BOOK_COUNT } from './limits';

const HEADER = 'Date,Amount,Note,Category,Labels,Currency';
const FOOD = '2026-10-01,-10,Lunch,Food,,';

it('reads a padded amount with a currency symbol', async () => {
  const plan = await planImport([HEADER, '2026-10-01," -110.7 €",,,,']);

  expect(plan.entries).toMatchObject([
    { type: 'expense', amountMinor: 11070, currency: 'EUR' },
  ]);
});

it('appends a description that continues on the next row', async () => {
  const plan = await planImport([HEADER, FOOD, ',,  at the   station']);

  expect(plan.entries).toMatchObject([{ note: 'Lunch · at the station' }]);
});

it('refuses a book column with too many names', async () => {
  const lines = Array.from(
    { length: MAX_BOOK_COUNT + 1 },
    (_, index) => `2026-10-01,-1,Shop ${index}`,
  );

  const analysis = await analyzeContent(lines, {
    columnRoles: ['date', 'amount', 'book'],
  });

  expect(analysis.status).toBe('tooManyBooks');
});

describe('transfers', () => {
  const lines = [
    HEADER,
    '2026-10-01,-500,,Transfer,,',
    '2026-10-01,500,,Transfer,,',
    FOOD,
  ];

  it('lists both rows of a pair as skipped', async () => {
    const plan = await planImport(lines);

    expect(plan.amounts).toEqual([-1000]);
    expect(plan.skippedRows).toMatchObject([
      { line: 2, reason: 'transfer' },
      { line: 3, reason: 'transfer' },
    ]);
  });

  it('lists uncategorized payments to another account of the file', async () => {
    const plan = await planImport([
      'Account,Date,Payee,Category,Amount',
      'Checking,2026-10-01,PayPal,,-200',
      'PayPal,2026-10-01,Checking,,200',
      'Checking,2026-10-02,PayPal,Fees,-1',
    ]);

    expect(plan.amounts).toEqual([-100]);
    expect(plan.skippedRows).toMatchObject([
      { line: 2, reason: 'transfer' },
      { line: 3, reason: 'transfer' },
    ]);
  });

  it('imports a pair when skipping is disabled', async () => {
    const plan = await planImport(lines, { disabledSkipReasons: ['transfer'] });

    expect(plan.amounts).toEqual([-50000, 50000, -1000]);
  });
});

describe('skipped rows', () => {
  it.each([
    [',-1,Tea,,,', 'missingDate'],
    ['2026-02-30,-1,,,,', 'unreadableDate'],
    ['2026-10-01,,,,,', 'missingAmount'],
    ['2026-10-01,0.00,,,,', 'missingAmount'],
    ['2026-10-01,#REF!,,,,', 'unreadableAmount'],
    ['2026-10-01,-10000000000.00,,,,', 'amountTooLarge'],
    ['2026-10-01,-1,,,,BTC', 'unreadableCurrency'],
    ['2026-10-01,-€1,,,,USD', 'unreadableCurrency'],
    ['Total,-10,,,,', 'total'],
    ['2026-10-31,-10,,Total,,', 'total'],
    ['2026-10-31,-10,** TOTAL (USD) **,,,', 'total'],
    ['2026-10-31,-10,Total October 2026:,,,', 'total'],
    ['2026-10-31,990,Closing balance,,,', 'balanceCorrection'],
  ])('lists %s as %s', async (line, reason) => {
    const plan = await planImport([HEADER, FOOD, line]);

    expect(plan.amounts).toEqual([-1000]);
    expect(plan.skippedRows).toMatchObject([{ line: 3, reason }]);
  });

  it.each([
    '2026-10-01,-1,Airport transfer,Travel,transfer,',
    '2026-10-01,-1,,Money transfer,,',
    '2026-10-01,-1,Total Wine,,,',
    '2026-10-01,-1,Total,Fuel,,',
  ])('imports %s', async line => {
    expect((await planImport([HEADER, line])).amounts).toEqual([-100]);
  });

  it('lists a payment that the bank declined', async () => {
    const plan = await planImport([
      'Date,Amount,State',
      '2026-10-01,-1,DECLINED',
    ]);

    expect(plan.skippedRows).toMatchObject([{ line: 2, reason: 'excluded' }]);
  });

  it('lists an unlabelled last row that sums the others', async () => {
    const plan = await planImport([HEADER, FOOD, FOOD, '2026-10-31,-20,,,,']);

    expect(plan.skippedRows).toMatchObject([{ line: 4, reason: 'total' }]);
  });

  it('lists a row that fills both amount columns', async () => {
    const plan = await planImport(['Date,Debit,Credit', '2026-10-01,1,2']);

    expect(plan.skippedRows).toMatchObject([{ line: 2, reason: 'twoAmounts' }]);
  });
});

describe('adjusted rows', () => {
  it('lists a note that is cut to 200 code points', async () => {
    const plan = await planImport([
      HEADER,
      `2026-10-01,-1,${'🍕'.repeat(201)},,,`,
    ]);

    expect(plan.entries[0].note).toBe('🍕'.repeat(200));
    expect(plan.adjustedRows).toMatchObject([
      { line: 2, reason: 'noteShortened' },
    ]);
  });

  it('lists an amount with more decimals than its currency has', async () => {
    const plan = await planImport([HEADER, '2026-10-01,-120.50,,,,JPY']);

    expect(plan.amounts).toEqual([-121]);
    expect(plan.adjustedRows).toMatchObject([
      { line: 2, reason: 'amountRounded' },
    ]);
  });
});
