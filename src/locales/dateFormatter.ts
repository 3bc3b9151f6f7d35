import { parseLocalDate } from '../domain/dates';
import type { LocalDate, MonthKey, Timestamp } from '../domain/types';
import type { Language } from './i18n';

/** The comments give the en-US output. */
const DATE_STYLES = {
  /** Oct 22 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Oct 22, 2026 */
  monthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Thu, Oct 22 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** October 22, 2026 */
  longDate: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  shortWeekday: { weekday: 'short' },
  /** October */
  month: { month: 'long' },
  /** Oct */
  shortMonth: { month: 'short' },
  /** O */
  narrowMonth: { month: 'narrow' },
  /** October 2026 */
  monthYear: { year: 'numeric', month: 'long' },
  /** 8:12 PM */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** 0 is Sunday, as in `Date.getDay()`. */
  firstDayOfWeek: number;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatMonth(month: MonthKey, style: DateStyle): string;
  /** Formats `timestamp` in the phone's current time zone. */
  formatTimestamp(timestamp: Timestamp, style: DateStyle): string;
}

const MONDAY = 1;

/** From CLDR 48 week data. Hermes has no `Intl.Locale` to read it from. */
const COUNTRIES_BY_FIRST_DAY: [day: number, countryCodes: string][] = [
  [0, 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM'],
  [0, 'JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG'],
  [0, 'SV TH TT TW UM US VE VI WS YE ZA ZW'],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

function getFirstDayOfWeek(countryCode: string): number {
  const match = COUNTRIES_BY_FIRST_DAY.find(([, countryCodes]) =>
    countryCodes.split(' ').includes(countryCode),
  );
  return match ? match[0] : MONDAY;
}

export function createDateFormatter(
  language: Language,
  countryCode: string,
): DateFormatter {
  const languageTag = countryCode ? `${language}-${countryCode}` : language;
  const formatCache = new Map<DateStyle, Intl.DateTimeFormat>();

  // A cached Intl.DateTimeFormat keeps its time zone when the phone's changes,
  // so it formats in UTC and receives the local fields as a UTC instant.
  function formatInstant(instant: Date, style: DateStyle): string {
    let dateFormat = formatCache.get(style);
    if (!dateFormat) {
      dateFormat = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory`, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
      formatCache.set(style, dateFormat);
    }
    return dateFormat.format(
      instant.getTime() - instant.getTimezoneOffset() * 60_000,
    );
  }

  return {
    firstDayOfWeek: getFirstDayOfWeek(countryCode),
    formatDate: (date, style) => formatInstant(parseLocalDate(date), style),
    formatMonth: (month, style) =>
      formatInstant(parseLocalDate(`${month}-01`), style),
    formatTimestamp: (timestamp, style) =>
      formatInstant(new Date(timestamp), style),
  };
}
