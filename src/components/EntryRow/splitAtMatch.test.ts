import { splitAtMatch } from './splitAtMatch';

it.each([
  ['Taco dinner out', ' DINNER ', ['Taco ', 'dinner', ' out']],
  ['Große Straße 5', 'strasse', ['Große ', 'Straße', ' 5']],
  ['🍰 cafe\u0301 noir', 'CAFÉ', ['🍰 ', 'cafe\u0301', ' noir']],
  ['점심 식사', '식사', ['점심 ', '식사', '']],
  ['Taco dinner', 'lunch', null],
  ['Taco dinner', ' ', null],
])('splits "%s" at "%s"', (text, searchText, expectedParts) => {
  expect(splitAtMatch(text, searchText)).toEqual(expectedParts);
});
