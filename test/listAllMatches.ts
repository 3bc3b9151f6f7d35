import { SEARCH_PAGE_SIZE, searchEntries } from '../src/database/search';

/** Concatenates every page of a search. */
export async function listAllMatches(database, criteria, cursor = null) {
  const page = await searchEntries(database, criteria, cursor);
  return page.length < SEARCH_PAGE_SIZE
    ? page
    : [...page, ...(await listAllMatches(database, criteria, page.at(-1)))];
}
