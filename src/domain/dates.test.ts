import {
  getMonthKey,
  getMonthRange,
  isValidLocalDate,
  shiftDate,
  shiftMonth,
  toLocalDate,
} from './dates';

it('dates 07:30 in Tokyo on the local day, not the UTC day', () => {
  expect(toLocalDate(new Date('2027-03-31T22:30:00Z'))).toBe('2027-04-01');
});

it('moves from 31 January to February', () => {
  expect(shiftMonth(getMonthKey('2027-01-31'), 1)).toBe('2027-02');
});

it('shifts a date across a year end', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

it.each(['2028-02-29', '2027-12-31'])('accepts the date %s', text => {
  expect(isValidLocalDate(text)).toBe(true);
});

it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '0027-01-01'])(
  'rejects the date %s',
  text => {
    expect(isValidLocalDate(text)).toBe(false);
  },
);
