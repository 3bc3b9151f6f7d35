import { ALL_TIME, isSameRange } from './dates';
import type { SearchCriteria } from './search';
import { formatTag, TAG_CHARACTERS, validateTagName } from './tags';
import {
  endsWithTagSeparator,
  mergeTagNames,
  splitLastWord,
  splitTagText,
} from './tagText';
import { countCodePoints, MAX_NOTE_LENGTH, removeNullCharacters } from './text';

/** The state of the Search screen's controls. */
export interface SearchFilter extends Omit<SearchCriteria, 'bookId' | 'words'> {
  /** The text in the search field, which can hold "#tag" and "-#tag". */
  text: string;
  isAllBooks: boolean;
}

export const MAX_SEARCH_TEXT_LENGTH = MAX_NOTE_LENGTH;

const LAST_WORD_PATTERN = new RegExp(`#?[${TAG_CHARACTERS}]*$`, 'u');

export const EMPTY_FILTER: SearchFilter = {
  tagNames: [],
  excludedTagNames: [],
  isUntagged: false,
  text: '',
  range: ALL_TIME,
  type: null,
  isAllBooks: false,
};

/** Returns the filter for one tag, or for untagged entries when null. */
export function getTagFilter(tagName: string | null): SearchFilter {
  return tagName === null
    ? { ...EMPTY_FILTER, isUntagged: true }
    : { ...EMPTY_FILTER, tagNames: [tagName] };
}

export function isSearchTextTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_SEARCH_TEXT_LENGTH;
}

export function countChips(filter: SearchFilter): number {
  const { tagNames, excludedTagNames, isUntagged } = filter;
  return tagNames.length + excludedTagNames.length + (isUntagged ? 1 : 0);
}

/** True when the search field holds a chip, a typed tag or a word. */
export function hasSearchTerms(filter: SearchFilter): boolean {
  const committedFilter = commitTypedTags(filter);
  return countChips(committedFilter) > 0 || committedFilter.text !== '';
}

export function isEmptyFilter(filter: SearchFilter): boolean {
  return (
    !hasSearchTerms(filter) &&
    isSameRange(filter.range, ALL_TIME) &&
    filter.type === null &&
    !filter.isAllBooks
  );
}

export function removeTag(filter: SearchFilter, tagName: string): SearchFilter {
  return {
    ...filter,
    tagNames: filter.tagNames.filter(name => name !== tagName),
    excludedTagNames: filter.excludedTagNames.filter(name => name !== tagName),
  };
}

export function includeTag(
  filter: SearchFilter,
  tagName: string,
): SearchFilter {
  return {
    ...removeTag(filter, tagName),
    tagNames: mergeTagNames(filter.tagNames, [tagName]),
    isUntagged: false,
  };
}

export function excludeTag(
  filter: SearchFilter,
  tagName: string,
): SearchFilter {
  return {
    ...removeTag(filter, tagName),
    excludedTagNames: mergeTagNames(filter.excludedTagNames, [tagName]),
  };
}

/** Returns the tag name being typed, or null when `text` ends with a space. */
export function getTagQuery(text: string): string | null {
  return endsWithTagSeparator(text) ? null : splitLastWord(text).lastWord;
}

/** Replaces the word that is being typed with the tag `tagName`. */
export function completeTag(
  filter: SearchFilter,
  tagName: string,
): SearchFilter {
  const precedingText = filter.text
    .normalize('NFKC')
    .replace(LAST_WORD_PATTERN, '');
  const isExclusion = /(^|\s)-$/.test(precedingText);
  const separator = isExclusion ? '' : ' ';
  return commitTypedTags({
    ...filter,
    text: precedingText + separator + formatTag(tagName),
  });
}

/**
 * Moves each "#tag" and "-#tag" from `filter.text` to the tag lists. A word
 * that is not a valid tag, such as "#7-eleven", stays text.
 */
export function commitTypedTags(filter: SearchFilter): SearchFilter {
  if (isSearchTextTooLong(filter.text)) {
    return filter;
  }
  let committedFilter = filter;
  const remainingWords: string[] = [];
  for (const word of splitWords(filter.text)) {
    const tagNames = splitTagText(word.replace(/^-/, ''));
    if (/^-?#/.test(word) && !tagNames.some(validateTagName)) {
      const applyTag = word.startsWith('-') ? excludeTag : includeTag;
      committedFilter = tagNames.reduce(applyTag, committedFilter);
    } else {
      remainingWords.push(word);
    }
  }
  return { ...committedFilter, text: remainingWords.join(' ') };
}

export function toSearchCriteria(
  filter: SearchFilter,
  currentBookId: string,
): SearchCriteria {
  const { text, isAllBooks, ...conditions } = commitTypedTags(filter);
  return {
    ...conditions,
    bookId: isAllBooks ? null : currentBookId,
    words: splitWords(text),
  };
}

function splitWords(text: string): string[] {
  return removeNullCharacters(text)
    .normalize('NFKC')
    .split(/,?\s+/)
    .filter(word => word !== '');
}
