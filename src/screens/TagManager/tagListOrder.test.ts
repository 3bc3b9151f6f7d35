import { sortTags } from './tagListOrder';

const TAGS = [
  { name: 'zoo', usageCount: 1 },
  { name: 'rent', usageCount: 9 },
  { name: 'äpfel', usageCount: 1 },
];

it.each([
  ['usage', ['rent', 'äpfel', 'zoo']],
  ['name', ['äpfel', 'rent', 'zoo']],
])('sorts by %s', (sortOrder, expectedNames) => {
  const sortedTags = sortTags(TAGS, sortOrder, new Intl.Collator('de').compare);

  expect(sortedTags.map(tag => tag.name)).toEqual(expectedNames);
});
