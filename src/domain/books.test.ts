import { normalizeBookName, validateBookName } from './books';

it('trims a pasted name and puts it on one line', () => {
  expect(normalizeBookName(' Lisbon \n trip\0\t')).toBe('Lisbon trip');
});

it.each([
  ['', 'empty'],
  ['a', null],
  ['🏠'.repeat(30), null],
  ['a'.repeat(31), 'tooLong'],
])('validates the name "%s" as %s', (name, expectedError) => {
  expect(validateBookName(name)).toBe(expectedError);
});
