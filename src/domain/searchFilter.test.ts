import {
  completeTag,
  EMPTY_FILTER,
  getTagQuery,
  isEmptyFilter,
  toSearchCriteria,
} from './searchFilter';

describe('toSearchCriteria', () => {
  it.each([
    ['#Food', ['food'], [], []],
    ['＃ｆｏｏｄ　#FOOD', ['food'], [], []],
    ['#food#work', ['food', 'work'], [], []],
    ['#food, #work', ['food', 'work'], [], []],
    ['#food -#work lunch', ['food'], ['work'], ['lunch']],
    ['food, work', [], [], ['food', 'work']],
    ['#7-eleven', [], [], ['#7-eleven']],
    ['-20% C#', [], [], ['-20%', 'C#']],
    [' # ', [], [], []],
    ['a\0b', [], [], ['ab']],
  ])('parses %j', (text, tagNames, excludedTagNames, words) => {
    expect(toSearchCriteria({ ...EMPTY_FILTER, text }, 'book')).toMatchObject({
      bookId: 'book',
      tagNames,
      excludedTagNames,
      words,
    });
  });

  it('lets a typed tag override the chip of the same tag', () => {
    const filter = { ...EMPTY_FILTER, tagNames: ['work'], text: '-#work' };

    expect(toSearchCriteria(filter, 'book')).toMatchObject({
      tagNames: [],
      excludedTagNames: ['work'],
    });
  });
});

describe('completeTag', () => {
  it.each([
    ['fo', { tagNames: ['food'], text: '' }],
    ['#', { tagNames: ['food'], text: '' }],
    ['lunch #work #fo', { tagNames: ['work', 'food'], text: 'lunch' }],
    ['#work#fo', { tagNames: ['work', 'food'], text: '' }],
    ['-#fo', { tagNames: [], excludedTagNames: ['food'], text: '' }],
    ['fast-fo', { tagNames: ['food'], excludedTagNames: [], text: 'fast-' }],
  ])('completes %j', (text, expectedFilter) => {
    expect(completeTag({ ...EMPTY_FILTER, text }, 'food')).toMatchObject(
      expectedFilter,
    );
  });
});

describe('getTagQuery', () => {
  it.each([
    ['lunch #Fo', 'fo'],
    ['#', ''],
    ['lunch ', null],
  ])('reads %j as %j', (text, expectedQuery) => {
    expect(getTagQuery(text)).toBe(expectedQuery);
  });
});

describe('isEmptyFilter', () => {
  it.each([
    [{ text: ' #' }, true],
    [{ text: '_' }, false],
    [{ isUntagged: true }, false],
    [{ isAllBooks: true }, false],
    [{ type: 'income' }, false],
  ])('for %j is %s', (changes, expected) => {
    expect(isEmptyFilter({ ...EMPTY_FILTER, ...changes })).toBe(expected);
  });
});
