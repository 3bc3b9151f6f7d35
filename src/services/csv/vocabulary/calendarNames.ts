const MONTH_NAMES = [
  'january jan januar jänner janvier janv',
  'february feb februar février févr',
  'march mar märz mär mrz maerz mars',
  'april apr avril avr',
  'may mai',
  'june jun juni juin',
  'july jul juli juillet juil',
  'august aug août',
  'september sep sept septembre',
  'october oct oktober okt octobre',
  'november nov novembre',
  'december dec dezember dez décembre déc',
];

/** Maps a lowercase English, German or French name to its month, 1 to 12. */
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
   lundi mardi mercredi jeudi vendredi samedi dimanche er à
   월요일 화요일 수요일 목요일 금요일 토요일 일요일 월 화 수 목 금 토 일 년
   年 月 日`.split(/\s+/),
);
