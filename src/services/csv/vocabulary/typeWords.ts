import type { RowType } from '../types';
import { parseKeywords } from './keywords';

const TYPE_WORDS: [RowType, string][] = [
  [
    'expense',
    `expense, expenses, exp, debit, dr, withdrawal, outflow, out, -, ausgabe,
     ausgaben, ausgang, soll, belastung, lastschrift, s, 지출, 출금, af, purchase,
     débit, dépense, dépenses`,
  ],
  [
    'income',
    `income, inc, credit, cr, deposit, inflow, in, +, einnahme, einnahmen,
     eingang, haben, gutschrift, h, 수입, 입금, bij, crédit, recette, recettes,
     revenu, revenus`,
  ],
  [
    'transfer',
    `transfer, transfer in, transfer out, incoming transfer, outgoing transfer,
     umbuchung, 이체, 이체입금, 이체출금`,
  ],
];

/** Keys are normalized by `normalizeKeyword`. */
export const ROW_TYPES_BY_WORD = new Map(
  TYPE_WORDS.flatMap(([type, words]) =>
    parseKeywords(words).map(word => [word, type] as const),
  ),
);

/** Beside one of these, "credit" and "debit" are payment methods. */
export const CASH_WORDS = parseKeywords('cash, bar, bargeld, 현금, espèces');

/** A spreadsheet translates "true" and "false" when it saves a file. */
export const FLAGS_BY_WORD = new Map([
  ['true', true],
  ['yes', true],
  ['wahr', true],
  ['vrai', true],
  ['false', false],
  ['no', false],
  ['falsch', false],
  ['faux', false],
]);
