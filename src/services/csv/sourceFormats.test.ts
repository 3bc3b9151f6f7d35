import { planImport } from '../../../test/csvImport';

/** Each file holds a lunch, a salary, and then the rows to skip. */
const FORMATS = {
  'Money Manager': {
    lines: [
      'Date,Account,Category,Subcategory,Note,INR,Income/Expense,Note,Amount,Currency,Account',
      '9/13/2026 12:30,Cash,Food,,Lunch,1040,Exp.,,12.5,USD,12.5',
      '09-14-26,Bank,Salary,,Pay,124800,Income,,1500,USD,1500',
      '9/15/2026,Bank,Cash,,,4160,Transfer-Out,,50,USD,50',
      '9/15/2026,Bank,Modified Bal.,,,83,Expense,,1,USD,1',
    ],
    skipReasons: ['transfer', 'balanceCorrection'],
  },
  Monefy: {
    lines: [
      'date;account;category;amount;currency;converted amount;currency;description',
      '13/09/2026;Cash;Food;-12,5;USD;-11;EUR;Lunch',
      '14/09/2026;Bank;Salary;1 500;USD;1 320;EUR;Pay',
      "15/09/2026;Bank;To 'Cash';-50;USD;-44;EUR;",
    ],
    skipReasons: ['transfer'],
  },
  Cashew: {
    lines: [
      'account,amount,amount unpaid,currency,title,note,date,income,type,category name,subcategory name',
      'Cash,-12.5,,USD,Lunch,,2026-09-13 12:40:00.000,false,credit,Food,',
      'Bank,1500.0,,USD,Pay,,2026-09-14 09:00:00.000,true,null,Salary,',
      'Bank,-50.0,,USD,,"Transferred Balance\nBank → Cash",2026-09-15 09:00:00.000,false,null,Balance Correction,',
      'Bank,,-9.0,USD,Music,,2026-09-30 09:00:00.000,false,subscription,Bills,',
    ],
    skipReasons: ['transfer', 'missingAmount'],
  },
  'Ivy Wallet': {
    lines: [
      'Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,Description,Due Date',
      '2026-09-13T12:53:30.695,Lunch,Food,Cash,12.50,USD,EXPENSE,,,,',
      '2026-09-14T09:00:00,Pay,Salary,Bank,"1,500.00",USD,INCOME,,,,',
      '2026-09-15T09:00:00,,,Bank,0.00,USD,TRANSFER,50.00,USD,,',
      ',Rent,Bills,Bank,700.00,USD,EXPENSE,,,,2026-10-01T09:00:00',
    ],
    skipReasons: ['transfer', 'missingDate'],
  },
  Spendee: {
    lines: [
      'Date,Wallet,Type,"Category name",Amount,Currency,Note,Labels,Author',
      '2026-09-12T22:12:06+00:00,Cash,Expense,Food,-12.50000000,USD,Lunch,,A',
      '2026-09-14T01:00:00+00:00,Cash,Income,Salary,1500.00000000,USD,Pay,,A',
      '2026-09-15T01:00:00+00:00,Cash,Outgoing Transfer,,-50.00000000,USD,,,A',
    ],
    skipReasons: ['transfer'],
  },
  Wallet: {
    lines: [
      'account;category;currency;amount;ref_currency_amount;type;payment_type;note;date;transfer;payee;labels',
      'Cash;Food;USD;12.50;11.00;Expense;Credit Card;Lunch;2026-09-13T09:00:00.000Z;false;;',
      'Bank;Salary;USD;1500.00;1320.00;Income;TRANSFER;Pay;2026-09-14T09:00:00.000Z;false;;',
      'Bank;Other;USD;50.00;44.00;Expense;Cash;;2026-09-15T09:00:00.000Z;true;;',
    ],
    skipReasons: ['transfer'],
  },
  Toshl: {
    lines: [
      'Date,Account,Category,Tags,Expense amount,Income amount,Currency,In main currency,Main currency,Description',
      '9/13/26,Cash,Food,,12.50,0,USD,11.00,EUR,Lunch',
      '9/14/26,Bank,Salary,,0,"1,500.00",USD,"1,320.00",EUR,Pay',
      '9/15/26,Bank,Reconciliation,,1.00,0,USD,0.88,EUR,',
    ],
    skipReasons: ['balanceCorrection'],
  },
  'Money Lover': {
    lines: [
      'ID,Note,Amount,Category,Account,Currency,Date,Event,Exclude Report',
      '1,Lunch,-12.5,Food,Cash,USD,13/09/2026,,False',
      '2,Pay,1500,Salary,Bank,USD,14/09/2026,,False',
      '3,,-20,Other,Bank,USD,15/09/2026,,TRUE',
    ],
    skipReasons: ['excluded'],
  },
  Dime: {
    lines: [
      'Date,Note,Amount,Category,Type',
      '2026-09-13 04:42:00 +0000,Lunch,12.50,Food,Expense',
      '2026-09-14 04:42:00 +0000,Pay,1500.00,Salary,Income',
      '2026-09-15 04:42:00 +0000,,50.00,,Transfer Out',
    ],
    skipReasons: ['transfer'],
  },
  YNAB: {
    lines: [
      'Account,Flag,Date,Payee,Category Group/Category,Category Group,Category,Memo,Outflow,Inflow,Cleared',
      'Cash,Red,09/13/2026,Lunch,Food: 🍔 Food,Food,🍔 Food,,$12.50,$0.00,Cleared',
      'Bank,,09/14/2026,Pay,Inflow: Salary,Inflow,Salary,,$0.00,"$1,500.00",Cleared',
      'Bank,,09/15/2026,Transfer : Savings,,,,,$50.00,$0.00,Cleared',
      'Bank,,09/01/2026,Starting Balance,,,,,$0.00,$80.00,Cleared',
    ],
    skipReasons: ['transfer', 'balanceCorrection'],
  },
  Mint: {
    lines: [
      'Date,Description,Original Description,Amount,Transaction Type,Category,Account Name,Labels,Notes',
      '9/13/2026,Lunch,POS 4411,12.50,debit,Food,Card,,',
      '9/14/2026,Pay,ACH 0032,1500.00,credit,Salary,Bank,,',
      '9/15/2026,Card,ACH 0033,50.00,debit,Credit Card Payment,Bank,,',
    ],
    skipReasons: ['transfer'],
  },
  'a German spreadsheet': {
    lines: [
      'Datum;Beschreibung;Kategorie;Ausgaben;Einnahmen',
      '13. Sept. 2026;Lunch;Food;12,50;',
      '14.09.2026;Pay;Salary;-;1.500,00',
      '30.09.2026;Summe September;;12,50;1.500,00',
    ],
    skipReasons: ['total'],
  },
  'a Korean spreadsheet': {
    lines: [
      '날짜,분류,내용,금액,수입/지출',
      '2026년 9월 13일,Food,Lunch,12.50,지출',
      '2026. 9. 14.,Salary,Pay,"1,500",수입',
      '2026. 9. 30.,,9월 합계,12.50,지출',
    ],
    skipReasons: ['total'],
  },
  'a French spreadsheet': {
    lines: [
      'Date;Désignation;Catégorie;Dépenses;Recettes;Solde',
      '13 sept. 2026;Lunch;Food;12,50;;487,50',
      'lundi 14 septembre 2026;Pay;Salary;;1 500,00;1 987,50',
      '30 sept. 2026;Solde final;;;1 987,50;',
    ],
    skipReasons: ['balanceCorrection'],
  },
};

it.each(Object.entries(FORMATS))(
  'reads a file from %s without a question',
  async (_source, { lines, skipReasons }) => {
    const plan = await planImport(lines);

    expect(plan.amounts).toEqual([-1250, 150000]);
    expect(plan.entries).toMatchObject([
      {
        date: '2026-09-13',
        currency: 'USD',
        note: 'Lunch',
        tagNames: ['food'],
      },
      {
        date: '2026-09-14',
        currency: 'USD',
        note: 'Pay',
        tagNames: ['salary'],
      },
    ]);
    expect(plan.skippedRows.map(row => row.reason)).toEqual(skipReasons);
  },
);
