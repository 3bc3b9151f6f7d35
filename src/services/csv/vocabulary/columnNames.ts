import type { ColumnRole } from '../types';
import { parseKeywords } from './keywords';

/** Labels become tags like categories, but never mark a transfer. */
export const LABEL_COLUMN_NAMES = parseKeywords(
  'tags, tag, hashtags, labels, label, entry (tags), event, schlagwörter, 태그',
);

/** Beside each other, these may name a unit price or a running total. */
export const AMBIGUOUS_AMOUNT_NAMES = parseKeywords(
  'value, sum, total, price, cost, summe, wert, preis, kosten, 가격, prix, coût',
);

/** Header names by role. An earlier name wins a role that has one column. */
export const COLUMN_NAMES: Record<ColumnRole, string[]> = {
  date: parseKeywords(
    `date, transaction date, trans date, booking date, posted, posted date,
     posting date, post date, date processed, completed date, started date,
     date time, datetime, timestamp, period, day, datum, buchungstag,
     buchungsdatum, buchung, belegdatum, 날짜, 일자, 일시, 거래일, 거래일자,
     거래일시, 이용일, 이용일자, 승인일, 승인일자, 기간, fecha, data,
     date opération, date operation, date d'opération, value date, wertstellung,
     valuta`,
  ),
  amount: [
    ...parseKeywords(
      `amount, transaction amount, betrag, umsatz, 금액, 거래금액, 이용금액,
       승인금액, 결제금액, importe, montant, importo, valor, bedrag`,
    ),
    ...AMBIGUOUS_AMOUNT_NAMES,
  ],
  expenseAmount: parseKeywords(
    `expense amount, expense, expenses, outflow, debit, debits, debit amount,
     withdrawal, withdrawals, withdrawal amount, money out, paid out, out,
     spent, ausgabe, ausgaben, ausgang, soll, belastung, 지출, 지출액, 지출금액,
     출금, 출금액, 출금금액, 찾으신금액, débit, dépense, dépenses, payment, payments`,
  ),
  incomeAmount: parseKeywords(
    `income amount, income, inflow, credit, credits, credit amount, deposit,
     deposits, deposit amount, money in, paid in, in, received, einnahme,
     einnahmen, eingang, haben, gutschrift, 수입, 수입액, 수입금액, 입금, 입금액,
     입금금액, 맡기신금액, crédit, recette, recettes, revenu, revenus`,
  ),
  type: parseKeywords(
    `income/expense, expense/income, debit/credit, credit/debit, dr/cr, cr/dr,
     direction, soll/haben, einnahme/ausgabe, 수입지출, 입출금, af bij, type,
     transaction type, typ, art, umsatztyp, 구분, 거래구분, 유형, 타입, tipo`,
  ),
  currency: parseKeywords(
    `currency, currency code, ccy, währung, waehrung, 통화, 화폐, moneda, devise`,
  ),
  note: parseKeywords(
    `note, notes, title, description, transaction description, details, memo,
     payee, merchant, name, item, comment, comments, narrative, remarks, notiz,
     notizen, titel, beschreibung, bezeichnung, bemerkung, kommentar,
     verwendungszweck, empfänger, zahlungsempfänger, zahlungsempfänger*in,
     auftraggeber/begünstigter, auftraggeber/empfänger,
     beguenstigter/zahlungspflichtiger, name zahlungsbeteiligter, buchungstext,
     empfänger/zahlungspflichtiger, vorgang/verwendungszweck, partner name,
     payment reference, store, vendor, geschäft, artikel, 메모, 내용, 내역, 적요,
     비고, 거래내용, 사용내역, 기재내용, 보낸분받는분, 사용처, 가맹점, 가맹점명,
     이용가맹점, nota, concepto, descripción, libellé, libelle, commentaire,
     omschrijving, naam/omschrijving`,
  ),
  tags: [
    ...parseKeywords(
      `category, categories, category name, category group, master category,
       subcategory, sub category, subcategory name, kategorie, hauptkategorie,
       unterkategorie, 분류, 대분류, 소분류, 카테고리, categoría, catégorie,
       categorie, sous-catégorie, sous-categorie`,
    ),
    ...LABEL_COLUMN_NAMES,
  ],
  book: ['book'],
  incomeFlag: parseKeywords('income, is income'),
  transferFlag: parseKeywords('transfer, is transfer'),
  excludedFlag: parseKeywords('exclude report, excluded'),
  ignore: parseKeywords(
    `id, no, nr, #, account, accounts, account number, check number, reference,
     balance, running balance, due date, saldo, kontostand, kontonummer, 번호,
     잔액, 거래후잔액, payment, payment method, payment type, method, paid with,
     paid by, card, card type, zahlungsart, 결제수단, account name, wallet, konto,
     iban, transaction id, cleared, status, state, statut, 상태`,
  ),
};
