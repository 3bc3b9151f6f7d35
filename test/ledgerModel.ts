// Reference implementations of the report queries over an array of entries in
// insertion order. They share no code with the app.

export function sortNewestFirst(entries) {
  return [...entries]
    .reverse()
    .sort((first, second) => second.date.localeCompare(first.date));
}

export function calculateTotals(entries) {
  const incomeMinor = sumAmounts(
    entries.filter(({ type }) => type === 'income'),
  );
  const expenseMinor = sumAmounts(entries) - incomeMinor;
  return {
    incomeMinor,
    expenseMinor,
    balanceMinor: incomeMinor - expenseMinor,
  };
}

export function calculateDayTotals(entries) {
  return groupEntries(entries, entry => [entry.date])
    .map(([date, group]) => ({ date, ...calculateTotals(group) }))
    .sort((first, second) => first.date.localeCompare(second.date));
}

export function calculateRanking(entries) {
  return groupEntries(entries, ({ tagNames }) =>
    tagNames.length > 0 ? tagNames : [null],
  )
    .map(([tagName, group]) => ({
      tagName,
      totalMinor: sumAmounts(group),
      entryCount: group.length,
    }))
    .sort(
      (first, second) =>
        second.totalMinor - first.totalMinor ||
        Number(first.tagName === null) - Number(second.tagName === null) ||
        first.tagName.localeCompare(second.tagName, 'en'),
    );
}

export function calculateCurrencyTotals(entries, books) {
  const matchingBooks = books.filter(book =>
    entries.some(entry => entry.bookId === book.id),
  );
  const currencies = Array.from(
    new Set(matchingBooks.map(book => book.currency)),
  );
  return currencies.map(currency => {
    const group = entries.filter(
      entry =>
        books.find(book => book.id === entry.bookId).currency === currency,
    );
    return {
      currency,
      entryCount: group.length,
      bookCount: new Set(group.map(entry => entry.bookId)).size,
      ...calculateTotals(group),
    };
  });
}

export function matchesCriteria(entry, criteria) {
  const hasTag = name => entry.tagNames.includes(name);
  return (
    [null, entry.bookId].includes(criteria.bookId) &&
    [null, entry.type].includes(criteria.type) &&
    entry.date >= criteria.range.startDate &&
    entry.date <= criteria.range.endDate &&
    criteria.tagNames.every(hasTag) &&
    !criteria.excludedTagNames.some(hasTag) &&
    !(criteria.isUntagged && entry.tagNames.length > 0) &&
    criteria.words
      .map(word => word.toLowerCase())
      .every(word => entry.note.toLowerCase().includes(word) || hasTag(word))
  );
}

/** An empty `newNames` deletes the tag. */
export function replaceTag(entries, oldName, newNames) {
  return entries.map(entry => {
    const tagNames = entry.tagNames.flatMap(name =>
      name === oldName ? newNames : name,
    );
    return { ...entry, tagNames: Array.from(new Set(tagNames)) };
  });
}

function sumAmounts(entries) {
  return entries.reduce((sum, entry) => sum + entry.amountMinor, 0);
}

function groupEntries(entries, getKeys) {
  return Array.from(new Set(entries.flatMap(getKeys)), key => [
    key,
    entries.filter(entry => getKeys(entry).includes(key)),
  ]);
}
