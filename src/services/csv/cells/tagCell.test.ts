import fc from 'fast-check';
import { normalizeTagName, validateTagName } from '../../../domain/tags';
import { createTagParser } from './tagCell';

const parseTags = createTagParser();

it.each([
  ['Food & Drink', ['food_drink']],
  ['☕️ Café ', ['café']],
  ["Kids' fast-food, Trip ,trip", ['kids_fast_food', 'trip']],
  ['#_a__b_ #식비 #खाना', ['_a__b_', '식비', 'खाना']],
  ['Inflow: Ready to Assign', []],
  ['#inflow', ['inflow']],
  [' , -', []],
])('converts %j without loss', (text, tagNames) => {
  expect(parseTags(text)).toEqual({ tagNames, adjustments: [] });
});

it('reports a shortened tag', () => {
  expect(parseTags('Dividend earned on Shares')).toEqual({
    tagNames: ['dividend_earned_on_s'],
    adjustments: ['tagShortened'],
  });
});

it.each([
  ['🍕', 0],
  ['a,b,c,d,e,f,g,h,i,j,k', 10],
])('reports the label that %j loses', (text, tagCount) => {
  expect(parseTags(text).tagNames).toHaveLength(tagCount);
  expect(parseTags(text).adjustments).toEqual(['tagDropped']);
});

it('returns only valid, normalized names for any text', () => {
  const property = fc.property(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    text => {
      for (const name of parseTags(text).tagNames) {
        expect(validateTagName(name)).toBeNull();
        expect(normalizeTagName(name)).toBe(name);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
