import { CURRENCIES } from '../../domain/currencies';
import { listPickerItems } from './pickerItems';

function listLabels(preferredCodes, searchText, language = 'en') {
  return listPickerItems(preferredCodes, searchText, language).map(
    item => item.code ?? item.group,
  );
}

it('lists each known suggestion once, then every currency', () => {
  expect(listLabels(['JPY', 'XXX', 'USD', 'JPY'], '')).toEqual([
    'suggested',
    'JPY',
    'USD',
    'EUR',
    'all',
    ...CURRENCIES.map(currency => currency.code),
  ]);
});

it.each([
  ['jpy', 'en', 'JPY'],
  [' yen japan ', 'en', 'JPY'],
  ['rican colon', 'en', 'CRC'],
  ['schweizer', 'de', 'CHF'],
  ['swiss', 'de', 'CHF'],
  ['일본', 'ko', 'JPY'],
])('finds "%s" in %s', (searchText, language, expectedCode) => {
  expect(listLabels([], searchText, language)).toEqual([expectedCode]);
});

it('puts an exact code before the names that contain it', () => {
  expect(listLabels([], 'ron', 'de').slice(0, 2)).toEqual(['RON', 'CZK']);
});

it('puts suggested matches first', () => {
  expect(listLabels(['CAD'], 'dollar').slice(0, 3)).toEqual([
    'CAD',
    'USD',
    'AUD',
  ]);
});
