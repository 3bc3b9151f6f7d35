const MONTH_NAMES = [
  'january jan januar jänner',
  'february feb februar',
  'march mar märz mär mrz maerz',
  'april apr',
  'may mai',
  'june jun juni',
  'july jul juli',
  'august aug',
  'september sep sept',
  'october oct oktober okt',
  'november nov',
  'december dec dezember dez',
];

/** Maps a lowercase English or German name to its month, from 1 to 12. */
export const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names.split(' ').map(name => [name, index + 1] as const),
  ),
);

/** Weekdays, ordinal suffixes and units, which add nothing to a date. */
export const IGNORED_DATE_WORDS = new Set(
  `monday tuesday wednesday thursday friday saturday sunday
   mon tue tues wed thu thur thurs fri sat sun st nd rd th of
   montag dienstag mittwoch donnerstag freitag samstag sonntag
   mo di mi do fr sa so
   월요일 화요일 수요일 목요일 금요일 토요일 일요일 월 화 수 목 금 토 일 년
   年 月 日`.split(/\s+/),
);
