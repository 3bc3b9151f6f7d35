import { COLUMN_ROLES, type ColumnRole } from '../types';
import { COLUMN_NAMES } from '../vocabulary/columnNames';
import { listCurrencyCodes } from '../vocabulary/currencySymbols';
import { normalizeKeyword } from '../vocabulary/keywords';

interface HeaderCell {
  /** The normalized name without its currency. */
  keyword: string;
  /** The currency code or symbol in the name, or an empty string. */
  currencyMark: string;
}

/** Splits a name such as "Betrag (EUR)" or "Amount in €". */
export function parseHeaderCell(cell: string): HeaderCell {
  const words = normalizeKeyword(cell).split(' ');
  const mark = words.find(word => listCurrencyCodes(word).length > 0);
  if (mark === undefined) {
    return { keyword: joinWords(words), currencyMark: '' };
  }
  const name = joinWords(words.filter(word => word !== mark));
  return {
    keyword: listRoles(name).length > 0 ? name : name.replace(/ in$/, ''),
    currencyMark: mark.toUpperCase(),
  };
}

/** Lists the roles whose header names include the one in `cell`. */
export function listHeaderRoles(cell: string): ColumnRole[] {
  return listRoles(parseHeaderCell(cell).keyword);
}

/** Korean compounds are written with or without spaces. */
function joinWords(words: string[]): string {
  return words.join(' ').replace(/([가-힣]) (?=[가-힣])/g, '$1');
}

function listRoles(keyword: string): ColumnRole[] {
  return COLUMN_ROLES.filter(role => COLUMN_NAMES[role].includes(keyword));
}
