import { screen, within } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { failStatements } from '../../../test/failStatements';
import { renderUnlockedApp } from '../../../test/passcode';
import { readWidget } from '../../../test/readWidget';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';
import { updateSettings } from '../../database/settings';

const TRIP_BOOK = buildBook({ currency: 'EUR' });

async function openWidgetScreen({ settings = {}, fontScale = 1 } = {}) {
  const context = await createTestContext({
    books: [TEST_BOOK, TRIP_BOOK],
    entries: [
      buildEntry({ amountMinor: 1250 }),
      buildEntry({ bookId: TRIP_BOOK.id, type: 'income', amountMinor: 4000 }),
    ],
  });
  await updateSettings(context.database, settings);
  await renderApp({ context, fontScale });
  await navigateTo('Widget');
  return context;
}

async function findInSmallWidget(text) {
  return within(await screen.findByLabelText('Small widget')).findByText(text);
}

it('previews the current book until one is selected', async () => {
  await openWidgetScreen();

  expect(screen.getByRole('radio', { name: /Current book/ })).toBeChecked();
  expect(await findInSmallWidget('−$12.50')).toBeOnTheScreen();
});

it('shows a selected book in the preview and on the widget', async () => {
  const { platform } = await openWidgetScreen();

  await pressControl(/Trip/, 'radio');

  expect(await findInSmallWidget('+€40.00')).toBeOnTheScreen();
  expect(readWidget(platform).balance).toBe('+€40.00');
});

it('selects "Current book" when the selected book is deleted', async () => {
  await openWidgetScreen({ settings: { widgetBookId: buildBook().id } });

  expect(screen.getByRole('radio', { name: /Current book/ })).toBeChecked();
  expect(await findInSmallWidget('Household')).toBeOnTheScreen();
});

it('reports a selection that could not be saved', async () => {
  const { connection } = await openWidgetScreen();
  failStatements(connection, /INTO setting/);

  await pressControl(/Trip/, 'radio');

  expect(
    await screen.findByText('Could not save the change'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Trip/ })).not.toBeChecked();
});

it('has no amounts switch while the lock is off', async () => {
  await openWidgetScreen();

  expect(screen.queryByRole('switch')).toBeNull();
});

it('hides amounts with the lock on, until the switch is turned on', async () => {
  await renderUnlockedApp();
  await navigateTo('Widget');
  await findInSmallWidget('Amounts hidden');

  await pressControl(/Show amounts on widget/, 'switch');

  expect(await findInSmallWidget('$0.00')).toBeOnTheScreen();
});

it('keeps the text size of the preview at 200% text', async () => {
  await openWidgetScreen({ fontScale: 2 });

  expect(await findInSmallWidget('−$12.50')).toHaveStyle({ fontSize: 28 });
});
