import { analyzeContent, planImport } from '../../../../test/csvImport';

function buildDateFile(dates) {
  return ['Date;Amount', ...dates.map(date => `${date};-1`)];
}

/** Each of `rows` is "amount", "amount;type" or "amount;type;currency". */
function buildAmountFile(rows) {
  return ['Date;Amount;Type;Currency', ...rows.map(row => `2026-10-01;${row}`)];
}

async function getOpenQuestion(lines, options) {
  return (await analyzeContent(lines, options)).question;
}

describe('date order', () => {
  it.each([
    [
      ['03/01/2025', '13/02/2025'],
      ['2025-01-03', '2025-02-13'],
    ],
    [
      ['2/28/2022', '03-02-22'],
      ['2022-02-28', '2022-03-02'],
    ],
    [
      ['25.08.23', '02.09.23'],
      ['2023-08-25', '2023-09-02'],
    ],
    [
      ['05/05/2025', '2025-01-02'],
      ['2025-05-05', '2025-01-02'],
    ],
  ])('is settled by %j', async (dates, expectedDates) => {
    expect((await planImport(buildDateFile(dates))).dates).toEqual(
      expectedDates,
    );
  });

  it.each([
    ['no value exceeds 12', ['03/01/2025', '04/02/2025']],
    ['values contradict each other', ['13/01/2025', '01/13/2025']],
    ['the year may come first', ['25.08.03', '25.08.23']],
  ])('is asked when %s', async (_description, dates) => {
    expect(await getOpenQuestion(buildDateFile(dates))).toMatchObject({
      key: 'dateOrder',
      example: { line: 2, text: dates[0] },
    });
  });

  it('lists a date that is invalid in the answered order', async () => {
    const lines = buildDateFile(['03/01/2025', '13/01/2025']);

    const plan = await planImport(lines, { answers: { dateOrder: 'mdy' } });

    expect(plan.dates).toEqual(['2025-03-01']);
    expect(plan.skippedRows).toMatchObject([
      { line: 3, reason: 'unreadableDate' },
    ]);
  });
});

describe('decimal separator', () => {
  it.each([
    [
      ['-1,750', '-12.5'],
      [-175000, -1250],
    ],
    [
      ['-1.750', '-12,5'],
      [-175000, -1250],
    ],
    [
      ['-12.50', '-12,50'],
      [-1250, -1250],
    ],
    [
      ['-1.750', '-0.250'],
      [-175, -25],
    ],
    [
      ['-1,750', '-20'],
      [-175000, -2000],
    ],
    [['-12,000;;KRW'], [-12000]],
    [
      ['-1.250;;KWD', '-12.50'],
      [-1250, -1250],
    ],
  ])('is settled by %j', async (rows, expectedAmounts) => {
    expect((await planImport(buildAmountFile(rows))).amounts).toEqual(
      expectedAmounts,
    );
  });

  it.each([
    [['-1,750', '-2,500']],
    [['-1,750', '-2000']],
    [['-1.750', '-12.5']],
    [['-1.005;;BHD', '-20;;BHD']],
  ])('is asked for %j', async rows => {
    const question = await getOpenQuestion(buildAmountFile(rows));

    expect(question.key).toBe('decimalSeparator');
  });

  it('applies the answer only to ambiguous amounts', async () => {
    const plan = await planImport(buildAmountFile(['-1.750', '-12.5']), {
      answers: { decimalSeparator: 'comma' },
    });

    expect(plan.amounts).toEqual([-175000, -1250]);
  });
});

describe('entry type', () => {
  it.each([
    ['no amount has a sign', ['10', '20'], 'unsignedType'],
    ['only credits have a sign', ['10', '+20'], 'unsignedType'],
    ['negative amounts are rare', ['1', '2', '3', '-6'], 'unsignedType'],
    ['a type word is unknown', ['10;Gastos', '20;Income'], 'typeWord:gastos'],
    [
      'either expense may be a refund',
      ['10;Expense', '-5;Expense'],
      'expenseReversal',
    ],
    ['purchases are unsigned', ['10;Purchase', '-5;Payment'], 'negativeType'],
    ['all income is negative', ['10;Expense', '-5;Income'], 'incomeReversal'],
  ])('is asked when %s', async (_description, rows, key) => {
    expect((await getOpenQuestion(buildAmountFile(rows))).key).toBe(key);
  });

  it('is asked when a negative row is a payment to the card', async () => {
    const question = await getOpenQuestion([
      'Date,Description,Amount',
      '2026-10-01,BAKERY,5.40',
      '2026-10-02,ONLINE PAYMENT - THANK YOU,-500.00',
    ]);

    expect(question.key).toBe('unsignedType');
  });

  it('asks about negative amounts once unsigned ones are expenses', async () => {
    const question = await getOpenQuestion(buildAmountFile(['10', '-5']), {
      answers: { unsignedType: 'expense' },
    });

    expect(question.key).toBe('negativeType');
  });

  it.each([
    [['10', '+20'], { unsignedType: 'expense' }, [-1000, 2000]],
    [
      ['10', '-5'],
      { unsignedType: 'expense', negativeType: 'income' },
      [-1000, 500],
    ],
    [
      ['10;Gastos', '5;Traspaso'],
      { 'typeWord:gastos': 'expense', 'typeWord:traspaso': 'transfer' },
      [-1000],
    ],
    [['10;Expense', '-5;Expense'], { expenseReversal: 'none' }, [-1000, -500]],
    [['-10;Credit Card', '5;Debit Card'], {}, [-1000, 500]],
  ])('reads %j with the answers %j', async (rows, answers, expectedAmounts) => {
    const plan = await planImport(buildAmountFile(rows), { answers });

    expect(plan.amounts).toEqual(expectedAmounts);
  });

  it.each([
    [['10;Expense', '20;Expense', '-5;Expense']],
    [['-10;Expense', '-20;Expense', '5;Expense']],
  ])('reports the rarer sign in %j as a refund', async rows => {
    const plan = await planImport(buildAmountFile(rows));

    expect(plan.amounts).toEqual([-1000, -2000, 500]);
    expect(plan.adjustedRows).toMatchObject([
      { line: 4, reason: 'typeReversed' },
    ]);
  });
});

describe('currency', () => {
  it.each([
    ['Amount', '-5', 'CAD'],
    ['Amount', '-$5', 'CAD'],
    ['Amount', '-5 €', 'EUR'],
    ['Betrag (EUR)', '-5', 'EUR'],
    ['Amount in SGD', '-$5', 'SGD'],
    ['금액(원)', '-5', 'KRW'],
  ])(
    'reads %s %s as %s when the default is CAD',
    async (name, amount, currency) => {
      const lines = [`Date;${name}`, `2026-10-01;${amount}`];

      const plan = await planImport(lines, { defaultCurrency: 'CAD' });

      expect(plan.entries).toMatchObject([{ currency }]);
    },
  );

  it('is asked when a shared symbol contradicts the default', async () => {
    const question = await getOpenQuestion(buildAmountFile(['-$5']), {
      defaultCurrency: 'EUR',
    });

    expect(question.key).toBe('currency:$');
  });
});

it('asks for the amount column when several unnamed ones hold numbers', async () => {
  const analysis = await analyzeContent(['16-11-2026;Train;-48,00;2650,33']);

  expect(analysis).toMatchObject({ status: 'missingColumn', role: 'amount' });
});
