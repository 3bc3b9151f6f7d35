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
  ['Book', 'Moby Dick', ['ignore']],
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
  [['date', 'ignore'], 'date', ['ignore', 'date']],
  [['note', 'ignore'], 'note', ['note', 'note']],
  [['amount', 'ignore'], 'incomeAmount', ['ignore', 'incomeAmount']],
])(
  'resolves conflicts in %j when the second column becomes %s',
  (roles, role, expectedRoles) => {
    expect(assignColumnRole(roles, 1, role)).toEqual(expectedRoles);
  },
);
