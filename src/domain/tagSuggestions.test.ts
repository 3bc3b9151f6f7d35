import { rankTagSuggestions } from './tagSuggestions';

const TAGS = Object.entries({ café: 2, coffee: 9, groceries: 20, 식비: 1 }).map(
  ([name, usageCount]) => ({ id: name, name, usageCount }),
);

it.each([
  ['orders all tags by usage', '', ['groceries', 'coffee', 'café', '식비']],
  ['puts prefix matches first', 'c', ['coffee', 'café', 'groceries']],
  ['matches a letter without its accent', 'cafe', ['café']],
  ['matches an unfinished Korean syllable', '시', ['식비']],
])('%s', (_title, query, expectedNames) => {
  expect(rankTagSuggestions(TAGS, query).map(tag => tag.name)).toEqual(
    expectedNames,
  );
});
