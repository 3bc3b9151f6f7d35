import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  commitTypedTags,
  EMPTY_FILTER,
  hasSearchTerms,
  includeTag,
  type SearchFilter,
} from '../../domain/searchFilter';
import {
  applyTagChange,
  replaceTagName,
  resetLedgerState,
  type TagChange,
} from '../events';

interface SearchState {
  filter: SearchFilter;
  /** Newest first. */
  recentFilters: SearchFilter[];
}

const MAX_RECENT_FILTER_COUNT = 5;

const initialState: SearchState = { filter: EMPTY_FILTER, recentFilters: [] };

function getTermsKey(filter: SearchFilter): string {
  const { tagNames, excludedTagNames, isUntagged, text } = filter;
  return JSON.stringify([tagNames, excludedTagNames, isUntagged, text]);
}

/** Keeps the first of the `filters` that have the same tags and text. */
function pruneFilters(filters: SearchFilter[]): SearchFilter[] {
  const keys = filters.map(getTermsKey);
  return filters
    .filter((_, index) => keys.indexOf(keys[index]) === index)
    .filter(hasSearchTerms)
    .slice(0, MAX_RECENT_FILTER_COUNT);
}

function recordFilter(state: SearchState): void {
  state.recentFilters = pruneFilters([
    commitTypedTags(state.filter),
    ...state.recentFilters,
  ]);
}

/** When a merge makes a tag both included and excluded, it stays included. */
function replaceFilterTag(
  filter: SearchFilter,
  change: TagChange,
): SearchFilter {
  const tagNames = replaceTagName(filter.tagNames, change);
  const excludedTagNames = replaceTagName(filter.excludedTagNames, change);
  return {
    ...filter,
    tagNames,
    excludedTagNames: excludedTagNames.filter(name => !tagNames.includes(name)),
  };
}

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    /** Replaces the filter. Omitted fields take their empty values. */
    startSearch(state, { payload }: PayloadAction<Partial<SearchFilter>>) {
      recordFilter(state);
      state.filter = { ...EMPTY_FILTER, ...payload };
    },
    updateSearch(state, { payload }: PayloadAction<Partial<SearchFilter>>) {
      const filter = { ...state.filter, ...payload };
      if (!hasSearchTerms(filter)) {
        recordFilter(state);
      }
      state.filter = filter;
    },
    /** Records no recent search, because erasing text passes through prefixes. */
    setSearchText(state, { payload: text }: PayloadAction<string>) {
      state.filter.text = text;
      state.filter.isUntagged = commitTypedTags(state.filter).isUntagged;
    },
    addSearchTag(state, { payload: tagName }: PayloadAction<string>) {
      state.filter = includeTag(commitTypedTags(state.filter), tagName);
    },
    submitSearch(state) {
      recordFilter(state);
      state.filter = commitTypedTags(state.filter);
    },
    setRecentFilters(state, { payload }: PayloadAction<SearchFilter[]>) {
      state.recentFilters = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(resetLedgerState, () => initialState)
      .addCase(applyTagChange, (state, { payload: change }) => {
        state.filter = replaceFilterTag(commitTypedTags(state.filter), change);
        state.recentFilters = pruneFilters(
          state.recentFilters.map(filter => replaceFilterTag(filter, change)),
        );
      }),
});

export const {
  startSearch,
  updateSearch,
  setSearchText,
  addSearchTag,
  submitSearch,
  setRecentFilters,
} = searchSlice.actions;
