import type { TFunction } from 'i18next';
import { listBooks } from '../../database/books';
import { getSettings } from '../../database/settings';
import { listUpcomingTotals } from '../../database/upcomingTotals';
import {
  getMonthKey,
  shiftDate,
  shiftMonth,
  toLocalDate,
} from '../../domain/dates';
import type { LocalDate, Totals } from '../../domain/types';
import type { Formatter } from '../../locales/localization';
import { splitAmountText } from '../../locales/splitAmountText';
import type { WidgetAmounts, WidgetSnapshot } from '../../platform/widget';
import { getBookColor } from '../../styles/bookColors';
import type { ServiceContext } from '../types';
import { getWidgetBook } from './widgetBook';
import { WIDGET_URLS } from './widgetUrls';

/** Travelling west can move the local date back into the previous month. */
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

const ZERO_TOTALS: Totals = {
  incomeMinor: 0,
  expenseMinor: 0,
  balanceMinor: 0,
};

const AMOUNT_MASK = '••••';
const HIDDEN_AMOUNTS: WidgetAmounts = {
  balance: AMOUNT_MASK,
  balanceFraction: '',
  income: AMOUNT_MASK,
  expense: AMOUNT_MASK,
};

/** January to December. Only the month names are used, not the year. */
const CALENDAR_MONTHS = Array.from({ length: 12 }, (_, index) =>
  shiftMonth('2000-01', index),
);

function formatTotals(
  { formatSignedAmount, decimalSeparator }: Formatter,
  totals: Totals,
  currency: string,
): WidgetAmounts {
  const balance = formatSignedAmount(totals.balanceMinor, currency);
  const [, balanceFraction] = splitAmountText(balance, decimalSeparator);
  return {
    balance,
    balanceFraction,
    income: formatSignedAmount(totals.incomeMinor, currency),
    expense: formatSignedAmount(-totals.expenseMinor, currency),
  };
}

/** With the lock on, the result has no amounts unless `showWidgetAmounts`. */
export async function buildWidgetSnapshot(
  { database, platform }: ServiceContext,
  t: TFunction,
  formatter: Formatter,
): Promise<WidgetSnapshot> {
  const settings = await getSettings(database);
  const book = getWidgetBook(await listBooks(database), settings);
  const now = platform.clock.getNow();
  const earliestDate = shiftDate(toLocalDate(now), -MAX_TIME_ZONE_SHIFT_DAYS);
  const hidesAmounts = settings.lockEnabled && !settings.showWidgetAmounts;
  const monthTotals = hidesAmounts
    ? []
    : await listUpcomingTotals(database, book.id, getMonthKey(earliestDate));
  const { gradientLight, gradientDark } = getBookColor(book.color);

  return {
    bookName: book.name,
    color: book.color,
    currency: book.currency,
    gradientLight,
    gradientDark,
    months: Object.fromEntries(
      monthTotals.map(totals => [
        totals.month,
        formatTotals(formatter, totals, book.currency),
      ]),
    ),
    defaultAmounts: hidesAmounts
      ? HIDDEN_AMOUNTS
      : formatTotals(formatter, ZERO_TOTALS, book.currency),
    balanceLabels: CALENDAR_MONTHS.map(month =>
      hidesAmounts
        ? t('widget.amountsHidden')
        : t('common.monthBalance', {
            month: formatter.formatMonth(month, 'month'),
          }),
    ),
    incomeLabel: t('widget.income'),
    expenseLabel: t('widget.expense'),
    addEntryLabel: t('common.addEntry'),
    ...WIDGET_URLS,
    updatedAt: now.toISOString(),
  };
}

/** Selects what a widget shows on `date`, as the native widgets do. */
export function getWidgetMonth(
  snapshot: WidgetSnapshot,
  date: LocalDate,
): WidgetAmounts & { balanceLabel: string } {
  const month = getMonthKey(date);
  const monthIndex = Number(month.slice(-2)) - 1;
  return {
    ...(snapshot.months[month] ?? snapshot.defaultAmounts),
    balanceLabel: snapshot.balanceLabels[monthIndex],
  };
}
