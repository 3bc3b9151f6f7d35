import { planImport } from '../../../test/csvImport';

it.each([
  ['Note,Amount,Balance', 'Bus,-2.80,97.20', '-1.50,95.70'],
  ['Note,Amount,Category', 'Bus,-2.80,', 'Tea,-1,50'],
  ['Note,Amount,Account', 'Bus,-2.80,Cash', 'Tea,-1,50'],
  ['Note,Amount,Account', 'Bus,-2.80', 'Tea,-1,5 €'],
  ['Debit,Credit', '2.80,', '9,000'],
  ['Amount,Note,Account', '-2.80,Bus', '-12,50,Lunch'],
  ['Amount,Note,Tags,Account', '-2.80,Bus', '-1,234.50,Rent'],
])(
  'under %s and after %s, skips the row %s',
  async (names, validCells, shiftedCells) => {
    const plan = await planImport([
      `Date,${names}`,
      `2026-10-01,${validCells}`,
      `2026-10-02,${shiftedCells}`,
    ]);

    expect(plan.amounts).toEqual([-280]);
    expect(plan.skippedRows).toMatchObject([
      { line: 3, reason: 'fieldCountMismatch' },
    ]);
  },
);

it.each([
  ['Date,Amount,Balance', '2026-10-01,-12,88'],
  ['Date,Debit,Credit', '2026-10-01,12,0'],
  ['Date,Amount,Note,Tags', '2026-10-01,-12.00,76'],
  ['Date,Amount,Note', '2026-10-01,-12,4711'],
  ['Date;Amount;Note', '2026-10-01;-12;76'],
])('under %s, imports the row %s', async (header, line) => {
  expect((await planImport([header, line])).amounts).toEqual([-1200]);
});
