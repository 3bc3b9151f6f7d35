import { readTable } from '../../../test/csvImport';
import { assignColumnRole } from './columnRoles';
import { guessColumnRoles } from './guessColumnRoles';

it.each([
  ['Curr', 'EUR', ['currency']],
  ['Foreign amount,Foreign currency', '-4,EUR', ['ignore', 'ignore']],
  ['', 'CR', ['type']],
  ['Details', 'DEBIT', ['type']],
  ['Paid with', 'Credit', ['ignore']],
  ['Income', 'false', ['incomeFlag']],
  ['Book', 'Moby Dick', ['note']],
  ['', 'S', ['type']],
  ['Wer', 'S', ['note']],
  ['Tag', '14.10.2026', ['ignore']],
  ['사용 내역,메모', '점심,김밥', ['note', 'note']],
])('guesses the columns %j from %j', async (names, values, expectedRoles) => {
  const { columns } = await readTable([
    `Date,Amount,${names}`,
    `2026-10-01,-5,${values}`,
  ]);

  expect(guessColumnRoles(columns)).toEqual([
    'date',
    'amount',
    ...expectedRoles,
  ]);
});

it.each([
  ['payment methods', 'Credit', 'Cash'],
  ['category codes', 'H', 'F'],
])(
  'takes no direction from a type column of %s',
  async (_description, firstValue, secondValue) => {
    const { columns } = await readTable([
      'Date,Amount,Type',
      `2026-10-01,5,${firstValue}`,
      `2026-10-02,5,${secondValue}`,
    ]);

    expect(guessColumnRoles(columns)).not.toContain('type');
  },
);

it.each([
  ['Date,Cost,Total', '2026-10-01,5,17'],
  ['Date,Amount,,Date,Amount', '2026-10-01,5,,2026-10-02,900'],
])('leaves the amount column of %s to the user', async (header, line) => {
  const { columns } = await readTable([header, line]);

  expect(guessColumnRoles(columns)).not.toContain('amount');
});

it.each([
  [['date', 'ignore'], 'date', ['ignore', 'date']],
  [['note', 'ignore'], 'note', ['note', 'note']],
  [['amount', 'ignore'], 'incomeAmount', ['ignore', 'incomeAmount']],
])(
  'resolves conflicts in %j when the second column becomes %s',
  (roles, role, expectedRoles) => {
    expect(assignColumnRole(roles, 1, role)).toEqual(expectedRoles);
  },
);
