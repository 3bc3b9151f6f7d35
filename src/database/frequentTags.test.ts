import { buildBook, buildEntry, TEST_BOOK } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { listFrequentTagNames } from './frequentTags';

const tripBook = buildBook();

async function listExpenseTags(entries) {
  const database = await createTestDatabase({
    books: [tripBook, TEST_BOOK],
    entries: entries.map(buildEntry),
  });
  return listFrequentTagNames(database, TEST_BOOK.id, 'expense', 6);
}

it('orders tags by their number of entries', async () => {
  const tagNames = await listExpenseTags([
    { tagNames: ['bills', 'food'] },
    { tagNames: ['food'] },
  ]);

  expect(tagNames).toEqual(['food', 'bills']);
});

it('omits tags that are used only on the other type', async () => {
  const tagNames = await listExpenseTags([
    { type: 'income', tagNames: ['salary'] },
  ]);

  expect(tagNames).toEqual([]);
});

it('lists the tags of other books last', async () => {
  const tagNames = await listExpenseTags([
    { bookId: tripBook.id, tagNames: ['hotel'] },
    { bookId: tripBook.id, tagNames: ['hotel', 'food'] },
    { tagNames: ['food'] },
  ]);

  expect(tagNames).toEqual(['food', 'hotel']);
});

it('counts only the newest 500 entries', async () => {
  const tagNames = await listExpenseTags([
    ...Array(500).fill({ tagNames: ['new'] }),
    ...Array(600).fill({ date: '2020-01-01', tagNames: ['old'] }),
  ]);

  expect(tagNames).toEqual(['new']);
});
