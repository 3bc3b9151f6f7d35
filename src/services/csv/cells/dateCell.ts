import {
  isValidLocalDate,
  shiftDate,
  toLocalDate,
} from '../../../domain/dates';
import type { LocalDate } from '../../../domain/types';
import { memoize } from '../memoize';
import type { DateOrder } from '../types';
import {
  IGNORED_DATE_WORDS,
  MONTHS_BY_NAME,
} from '../vocabulary/calendarNames';

/** The date under each order; null where that order gives no valid date. */
type DateReadings = Record<DateOrder, LocalDate | null>;

export interface DateCell {
  text: string;
  readings: DateReadings;
  /** Minutes from 00:00 UTC of the written date. Null without an offset. */
  utcMinutes: number | null;
}

type DateParser = (cell: string) => DateCell | null;

const MAX_DATE_LENGTH = 64;
const TWO_DIGIT_YEAR_PIVOT = 70;
const MINUTE_MS = 60_000;

/** Captures the hour, the minute, the "a" or "p" of am/pm, and the zone. */
const TIME_PATTERN =
  /(?:t|\s(?:at |um |오전 ?|오후 ?)?)(\d\d?):(\d\d)(?::\d\d(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?([a-z]{0,4} ?(?:[+-][\d:]+)?)$/;
const OFFSET_PATTERN = /^(?:z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:\d{6})?$/;
const TOKEN_PATTERN = /\d+|[^\d\s.,/()'-]+/g;

/** A spreadsheet's day count since `SERIAL_EPOCH`, from 1982 to 2064. */
const SERIAL_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';

/**
 * Like `createDateParser`, but reads serial numbers too when most of the
 * column's `sampleValues` are such numbers.
 */
export function createDateColumnParser(sampleValues: string[]): DateParser {
  const parseDate = createDateParser();
  const serials = sampleValues.filter(value => SERIAL_PATTERN.test(value));
  if (serials.length <= sampleValues.length / 2) {
    return parseDate;
  }
  return memoize(cell =>
    parseDate(
      SERIAL_PATTERN.test(cell)
        ? shiftDate(SERIAL_EPOCH, parseInt(cell, 10))
        : cell,
    ),
  );
}

/** Returns a parser that caches each distinct date, whatever its time. */
export function createDateParser(): DateParser {
  const getReadings = memoize(parseReadings);
  return cell => {
    const text = cell.trim();
    if (text.length > MAX_DATE_LENGTH) {
      return null;
    }
    const normalizedText = text.normalize('NFKC').toLowerCase();
    const timeMatch = TIME_PATTERN.exec(normalizedText);
    const readings = getReadings(normalizedText.slice(0, timeMatch?.index));
    const utcMinutes = timeMatch && getUtcMinutes(timeMatch);
    return readings && { text, readings, utcMinutes };
  };
}

/** A timestamp with an offset resolves to the date in the phone's zone. */
export function resolveDate(
  { readings, utcMinutes }: DateCell,
  order: DateOrder,
): LocalDate | null {
  const date = readings[order];
  if (date === null || utcMinutes === null) {
    return date;
  }
  const midnightMs = Date.parse(`${date}T00:00:00Z`);
  return toLocalDate(new Date(midnightMs + utcMinutes * MINUTE_MS));
}

function getUtcMinutes(timeMatch: RegExpExecArray): number | null {
  const [, hourText, minuteText, period, zone] = timeMatch;
  const offsetMatch = zone === '' ? null : OFFSET_PATTERN.exec(zone);
  if (!offsetMatch) {
    return null;
  }
  const [, sign, offsetHours = '0', offsetMinutes = '0'] = offsetMatch;
  const offset = Number(offsetHours) * 60 + Number(offsetMinutes);
  const hour = period
    ? (Number(hourText) % 12) + (period === 'p' ? 12 : 0)
    : Number(hourText);
  return hour * 60 + Number(minuteText) + (sign === '-' ? offset : -offset);
}

function parseReadings(text: string): DateReadings | null {
  if (isValidLocalDate(text)) {
    return createFixedReadings(text);
  }
  const tokens =
    COMPACT_DATE_PATTERN.exec(text)?.slice(1) ??
    text.match(TOKEN_PATTERN)?.filter(token => !IGNORED_DATE_WORDS.has(token));
  if (tokens?.length !== 3) {
    return null;
  }
  const [first, second, third] = tokens;
  if (MONTHS_BY_NAME.has(first)) {
    return createFixedReadings(buildDate(third, first, second));
  }
  if (first.length === 4 || /[년年]/.test(text)) {
    return createFixedReadings(buildDate(first, second, third));
  }
  if (MONTHS_BY_NAME.has(second)) {
    const year = third.padStart(2, '0');
    return createFixedReadings(buildDate(year, second, first));
  }
  const readings = {
    dmy: buildDate(third, second, first),
    mdy: buildDate(third, first, second),
    ymd: buildDate(first, second, third),
  };
  return readings.dmy || readings.mdy || readings.ymd ? readings : null;
}

function createFixedReadings(date: LocalDate | null): DateReadings | null {
  return date === null ? null : { dmy: date, mdy: date, ymd: date };
}

/** Accepts the years 1900 to 2099, which excludes Buddhist and Hijri years. */
function buildDate(year: string, month: string, day: string): LocalDate | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const date = [
    year.length === 2 ? century + year : year,
    String(MONTHS_BY_NAME.get(month) ?? month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return /^(?:19|20)/.test(date) && isValidLocalDate(date) ? date : null;
}
