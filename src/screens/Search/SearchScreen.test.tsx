import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntry } from '../../../test/builders';
import { failStatements } from '../../../test/failStatements';
import { pressControl, renderApp } from '../../../test/renderApp';

const ENTRIES = [
  { note: 'Ramen', amountMinor: 1200, tagNames: ['food', 'japan'] },
  { note: 'Bakery', amountMinor: 500, tagNames: ['food'] },
  { note: 'Rail pass', amountMinor: 30000, tagNames: ['japan'] },
  { note: 'Rail refund', amountMinor: 4000, type: 'income' },
].map(entry => buildEntry(entry));

async function openSearch(options = {}) {
  const context = await renderApp({ entries: ENTRIES, ...options });
  await pressControl('Search', 'tab');
  await screen.findByText('Most used tags');
  return context;
}

function changeText(text) {
  fireEvent.changeText(screen.getByPlaceholderText(/^(Search|Add) /), text);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('SearchScreen', () => {
  it('asks for a first entry in an empty book', async () => {
    await renderApp();

    await pressControl('Search', 'tab');

    await expectText('Nothing to search yet');
  });

  it.each(['food', '#FOOD'])('finds a tag as "%s" is typed', async text => {
    await openSearch();

    changeText(text);

    await expectText('Total −$17.00');
  });

  it('hides the previous total as soon as the text changes', async () => {
    await openSearch();
    changeText('#food');
    await expectText('Total −$17.00');

    changeText('#japan');

    expect(screen.queryByText('Total −$17.00')).toBeNull();
    await expectText('Total −$312.00');
  });

  it('runs no query for text that was replaced while typing', async () => {
    const { connection } = await openSearch();
    const execute = jest.spyOn(connection, 'execute');

    ['b', 'ba', 'bak'].forEach(changeText);
    await expectText('1 entry');

    const parameters = execute.mock.calls.flatMap(call => call[1]);
    expect(parameters).toContain('bak');
    expect(parameters).not.toContain('ba');
  });

  it('completes a partly typed tag', async () => {
    await openSearch();
    changeText('#ja');

    await pressControl('Add #japan');

    await expectText('Total −$312.00');
  });

  it.each([
    [/^#japan, /, /^#food.*50%/],
    [/^#food, /, /^#japan.*50%/],
  ])('narrows %s by the related tag %s', async (firstChip, relatedChip) => {
    await openSearch();
    await pressControl(firstChip);

    await pressControl(relatedChip);

    expect(
      await screen.findByLabelText('USD total, −$12.00'),
    ).toBeOnTheScreen();
  });

  it('excludes a chosen tag', async () => {
    await openSearch();
    changeText('#food #japan ');

    await pressControl('#japan');
    await pressControl(/^Exclude/);

    await expectText('not #japan');
    await expectText('Total −$5.00');
  });

  it.each([1, 2])(
    'shows income and expense apart at font scale %i',
    async fontScale => {
      await openSearch({ fontScale });

      changeText('RAIL');

      expect(
        await screen.findByLabelText('USD total, −$260.00'),
      ).toBeOnTheScreen();
      expect(screen.getByLabelText('Income, +$40.00')).toBeOnTheScreen();
      expect(screen.getByLabelText('Expense, −$300.00')).toBeOnTheScreen();
    },
  );

  it('updates the total when a match is deleted', async () => {
    await openSearch();
    changeText('#food');
    await expectText('Total −$17.00');

    fireEvent(
      screen.getByRole('button', { name: /^Bakery/ }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'delete' } },
    );

    await expectText('Total −$12.00');
  });

  it('keeps a cleared search as a recent one across launches', async () => {
    const context = await openSearch();
    changeText('sushi');
    await pressControl('Clear filters');
    screen.unmount();

    await openSearch({ context });
    await pressControl(/^sushi/);

    await expectText('No matching entries');
    expect(screen.getByDisplayValue('sushi')).toBeOnTheScreen();
  });

  it('refuses text that is longer than a note', async () => {
    await openSearch();

    changeText('a '.repeat(5000));

    await expectText('Up to 200 characters per search');
  });

  it('recovers from a failed search', async () => {
    const { connection } = await openSearch();
    const removeFailure = failStatements(connection, /bookCount/);
    changeText('#food');
    await expectText('Could not load entries');

    removeFailure();
    await pressControl('Try again');

    await expectText('Total −$17.00');
  });
});
