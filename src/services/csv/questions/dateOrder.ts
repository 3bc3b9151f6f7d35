import type { DateCell } from '../cells/dateCell';
import type { CsvRecord } from '../recordParser';
import type { Answers, DateOrder, Question } from '../types';

type Readings = DateCell['readings'];

const DATE_ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];

/** Returns no question when every date reads the same in each order. */
export function listDateQuestions(
  records: CsvRecord[],
  answers: Answers,
): Question[] {
  // Equal dates share one cached `readings` object.
  const dates = Array.from(
    new Set(records.map(record => record.date.readings)),
  ).filter(({ dmy, mdy, ymd }) => dmy !== mdy || (ymd !== null && ymd !== dmy));
  const exampleDate = dates.find(({ dmy, mdy }) => dmy && mdy) ?? dates[0];
  const example = records.find(({ date }) => date.readings === exampleDate);
  if (!example) {
    return [];
  }
  return [
    {
      key: 'dateOrder',
      kind: 'dateOrder',
      choices: DATE_ORDERS.filter(
        order => order !== 'ymd' || dates.some(date => date.ymd),
      ),
      answer: answers.dateOrder ?? detectDateOrder(dates),
      example: { line: example.row.line, text: example.date.text },
    },
  ];
}

/** Returns the only order in which all `dates` are valid and plausible. */
function detectDateOrder(dates: Readings[]): DateOrder | undefined {
  const orders = DATE_ORDERS.filter(order => dates.every(date => date[order]));
  if (orders.length === 1) {
    return orders[0];
  }
  // "25.08.23" is also valid year-first. Reading days as years spreads the
  // dates over a longer time, which rules that order out.
  const isYearFirstImplausible =
    orders[1] === 'ymd' &&
    getSpanMs(dates, 'ymd') > getSpanMs(dates, orders[0]);
  return isYearFirstImplausible ? orders[0] : undefined;
}

function getSpanMs(dates: Readings[], order: DateOrder): number {
  const sortedDates = dates.flatMap(date => date[order] ?? []).sort();
  return (
    Date.parse(sortedDates[sortedDates.length - 1]) - Date.parse(sortedDates[0])
  );
}
