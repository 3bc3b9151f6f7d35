import { buildEntry, TEST_BOOK } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { getBookTagCounts } from './bookTagCounts';

function createLedger(recentEntryCount) {
  return createTestDatabase({
    entries: [
      buildEntry({ date: '2019-03-01', tagNames: ['rent'] }),
      ...Array.from({ length: recentEntryCount }, () =>
        buildEntry({ date: '2026-10-01' }),
      ),
    ],
  });
}

it('counts a whole book of 5,000 entries', async () => {
  const database = await createLedger(4999);

  expect(await getBookTagCounts(database, TEST_BOOK.id)).toEqual({
    startDate: null,
    tagCounts: [
      { tagName: null, entryCount: 4999 },
      { tagName: 'rent', entryCount: 1 },
    ],
  });
});

it('counts only the recent days of a larger book', async () => {
  const database = await createLedger(5002);

  expect(await getBookTagCounts(database, TEST_BOOK.id)).toEqual({
    startDate: '2026-10-01',
    tagCounts: [{ tagName: null, entryCount: 5002 }],
  });
});
