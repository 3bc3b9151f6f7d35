import type { OptionalSkipReason } from '../types';
import { MONTHS_BY_NAME } from './calendarNames';

interface RowMarker {
  reason: OptionalSkipReason;
  /** The cells of a row that `pattern` is tested against. */
  scope: 'category' | 'note' | 'unused' | 'anyCell';
  pattern: RegExp;
}

/** Builds a pattern that matches a whole cell, ignoring case and padding. */
function buildCellPattern(...alternatives: string[]): RegExp {
  return new RegExp(`^[\\s*]*(?:${alternatives.join('|')})[\\s*:]*$`, 'i');
}

const TOTAL_WORDS =
  '(?:grand |net |sub-?|monthly )?totals?|sum|balance|saldo|solde|insgesamt|' +
  '(?:gesamt|zwischen|monats)?summe|gesamt(?:betrag)?|(?:총 ?)?합계|소계|총계|총액';

const TOTAL_QUALIFIERS = [
  'for|the|this|week|month|year|\\([^()]*\\)',
  'amount|expenses?|spent|spending|income|ausgaben|einnahmen|지출|수입',
  '(?:19|20)\\d\\d년?|\\d{1,2}월',
  ...MONTHS_BY_NAME.keys(),
].join('|');

export const TOTAL_LABEL_PATTERN = buildCellPattern(
  `(?:(?:${TOTAL_QUALIFIERS}) ?)*(?:${TOTAL_WORDS})(?: (?:${TOTAL_QUALIFIERS}))*`,
);

/** How a card issuer describes a payment that it has received. */
export const CARD_PAYMENT_PATTERN =
  /payment\W+thank you|payment received|zahlung\S* erhalten/i;

/** Texts that mark a row as something other than income or an expense. */
export const ROW_MARKERS: RowMarker[] = [
  {
    reason: 'transfer',
    scope: 'category',
    pattern: buildCellPattern(
      '(?:incoming |outgoing )?transfers?',
      'transfer[ -](?:in|out)',
      "(?:to|from) '.+'",
      'credit card payment',
      'transfer for cash spending',
      'umbuchung',
      '(?:내계좌)?이체',
    ),
  },
  {
    reason: 'transfer',
    scope: 'note',
    pattern: /^\s*(?:transfer : |transferred balance\b)/i,
  },
  {
    reason: 'balanceCorrection',
    scope: 'category',
    pattern: buildCellPattern(
      'balance correction',
      'modified bal\\.?',
      'reconciliation',
      'starting balances?',
      "initial balance(?: '.+')?",
      '(?:saldo|kontostands?)korrektur',
      '잔액 ?(?:수정|조정)',
    ),
  },
  {
    reason: 'balanceCorrection',
    scope: 'anyCell',
    pattern: buildCellPattern(
      '(?:starting|opening|beginning|closing|ending) balance(?: as of .+)?',
      'balance (?:brought|carried) forward',
      '(?:reconciliation|manual) balance adjustment',
      '(?:anfangs|end)(?:saldo|bestand)|(?:alter|neuer) kontostand',
      'übertrag (?:aus |vom )?vormonat',
      '(?:ancien|nouveau) solde|solde (?:initial|final|précédent)',
      '(?:전월 ?)?이월',
    ),
  },
  {
    reason: 'excluded',
    scope: 'unused',
    pattern: buildCellPattern(
      'declined|denied|failed|reverted|cancell?ed',
      'abgelehnt|storniert|(?:승인|전체)?취소|annulée?|refusée?',
    ),
  },
];

/** Categories that other apps write for "no category", as tag names. */
export const PLACEHOLDER_TAG_NAMES = new Set([
  'inflow',
  'ready_to_assign',
  'to_be_budgeted',
  'available_this_month',
  'available_next_month',
  'uncategorized',
  'uncategorised',
  'null',
  '미분류',
]);
