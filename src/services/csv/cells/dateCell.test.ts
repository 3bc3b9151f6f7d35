import {
  createDateColumnParser,
  createDateParser,
  resolveDate,
} from './dateCell';

const parseDate = createDateParser();

it.each([
  '2026-03-07',
  '2026/3/7',
  '2026.03.07.',
  '20260307',
  '2026. 3. 7. 오후 3:20',
  '2026년 3월 7일 (토)',
  '26년 3월 7일',
  '2026-03-07 23:40:00.000',
  '2026-03-07T23:53:30.695',
  '07-Mar-2026',
  '7-MAR-26',
  'Mar 7, 2026',
  'March 7th, 2026 at 11:05 PM',
  'Saturday, 7 March 2026',
  'Mar 7, 2026 11:05 p.m.',
  'samedi 7 mars 2026 à 23:10',
  'Sa., 7. März 2026',
  '07. Mrz 26 23:10 Uhr',
])('reads %j the same in each order', text => {
  expect(resolveDate(parseDate(text), 'dmy')).toBe('2026-03-07');
  expect(resolveDate(parseDate(text), 'mdy')).toBe('2026-03-07');
});

it('gives a numeric date one reading for each order', () => {
  expect(parseDate('03-02-22').readings).toEqual({
    dmy: '2022-02-03',
    mdy: '2022-03-02',
    ymd: '2003-02-22',
  });
});

it.each([
  ['2026-03-07T14:59:00Z', '2026-03-07'],
  ['2026-03-07T15:00:00.000Z', '2026-03-08'],
  ['2026-03-07 15:00:00 +0000', '2026-03-08'],
  ['2026-03-07T20:29:00+05:30', '2026-03-07'],
  ['2026-03-07T10:00:00-05:00', '2026-03-08'],
  ['Mar 7, 2026 3:00 PM UTC', '2026-03-08'],
])('converts %s to the date in Tokyo', (text, expectedDate) => {
  expect(resolveDate(parseDate(text), 'dmy')).toBe(expectedDate);
});

it.each([
  'Pending',
  '2026-02-30',
  '31/31/2026',
  '07/03/2569',
  'March 2026',
  '12.50',
  '46088',
])('rejects %j', text => {
  expect(parseDate(text)).toBeNull();
});

it('reads a column of spreadsheet serial numbers', () => {
  const parseColumnDate = createDateColumnParser(['46088', '46089.5']);

  expect(resolveDate(parseColumnDate('46088'), 'dmy')).toBe('2026-03-07');
});
