import { applyTagChange, resetLedgerState } from '../events';
import {
  searchSlice,
  setSearchText,
  startSearch,
  submitSearch,
  updateSearch,
} from './searchSlice';

function reduceActions(...actions) {
  return actions.reduce(searchSlice.reducer, searchSlice.getInitialState());
}

describe('a tag change', () => {
  it.each([
    ['cafe', 'coffee', ['coffee', 'food'], ['work']],
    ['work', 'office', ['cafe', 'food'], ['office']],
    ['cafe', 'food', ['food'], ['work']],
    ['work', 'food', ['cafe', 'food'], []],
    ['cafe', null, ['food'], ['work']],
  ])(
    'from %s to %s updates the filter',
    (oldName, newName, tagNames, excludedTagNames) => {
      const { filter } = reduceActions(
        startSearch({ tagNames: ['cafe', 'food'], excludedTagNames: ['work'] }),
        applyTagChange({ oldName, newName }),
      );

      expect(filter).toMatchObject({ tagNames, excludedTagNames });
    },
  );

  it('updates a tag that is still text', () => {
    const { filter } = reduceActions(
      setSearchText('#cafe latte'),
      applyTagChange({ oldName: 'cafe', newName: 'coffee' }),
    );

    expect(filter).toMatchObject({ tagNames: ['coffee'], text: 'latte' });
  });

  it('removes a recent search whose only tag was deleted', () => {
    const { recentFilters } = reduceActions(
      startSearch({ tagNames: ['cafe'] }),
      startSearch({ tagNames: ['cafe', 'work'] }),
      submitSearch(),
      applyTagChange({ oldName: 'cafe', newName: null }),
    );

    expect(recentFilters).toMatchObject([{ tagNames: ['work'] }]);
  });
});

describe('recent searches', () => {
  it('keep the five newest distinct searches', () => {
    const texts = ['a', 'b', 'c', 'd', 'e', 'f', 'd', ''];

    const { recentFilters } = reduceActions(
      ...texts.map(text => startSearch({ text })),
    );

    expect(recentFilters.map(filter => filter.text)).toEqual([
      'd',
      'f',
      'e',
      'c',
      'b',
    ]);
  });

  it('record a search when its last chip is removed', () => {
    const { recentFilters } = reduceActions(
      startSearch({ tagNames: ['food'] }),
      updateSearch({ tagNames: [] }),
    );

    expect(recentFilters).toMatchObject([{ tagNames: ['food'] }]);
  });

  it('do not record text that is being erased', () => {
    const { recentFilters } = reduceActions(
      setSearchText('f'),
      setSearchText(''),
    );

    expect(recentFilters).toEqual([]);
  });
});

it('resets the filter and the recent searches after a restore', () => {
  const state = reduceActions(
    setSearchText('#food'),
    submitSearch(),
    resetLedgerState(),
  );

  expect(state).toEqual(searchSlice.getInitialState());
});
