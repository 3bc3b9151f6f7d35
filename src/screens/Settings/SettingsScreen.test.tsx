import { screen, within } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { pressControl, renderApp } from '../../../test/renderApp';
import { saveBudget } from '../../database/budgets';
import { updateSettings } from '../../database/settings';
import { createId } from '../../domain/ids';
import { navigationRef } from '../../navigation/navigationRef';

const TRIP_BOOK = buildBook();

async function renderSettings(options = {}) {
  const context = await renderApp(options);
  await pressControl('Settings', 'tab');
  return context;
}

async function renderWithSettings(settings) {
  const context = await createTestContext({ books: [TEST_BOOK, TRIP_BOOK] });
  await updateSettings(context.database, settings);
  await renderSettings({ context });
}

async function findRowValue(title, value) {
  const row = await screen.findByRole('button', { name: title });
  return within(row).findByText(value);
}

describe('Settings', () => {
  it.each([
    [/^Tag Manager/, 'TagManager'],
    [/^Budgets/, 'Budgets'],
    [/^Recurring/, 'Recurring'],
    [/^Set passcode/, 'Passcode'],
    [/^Backup/, 'Backup'],
    [/^Restore/, 'Restore'],
    [/^Export CSV/, 'ExportCsv'],
    [/^Import CSV/, 'ImportCsv'],
    [/^Widget book/, 'Widget'],
    [/^About/, 'About'],
  ])('leads from %s to the route %s', async (name, routeName) => {
    await renderSettings();

    await pressControl(name);

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  });

  it('counts the entries of all books', async () => {
    await renderSettings({
      books: [TEST_BOOK, TRIP_BOOK],
      entries: [buildEntry({ bookId: TRIP_BOOK.id })],
    });

    expect(await screen.findByText(/^2 books · 1 entry/)).toBeOnTheScreen();
  });

  it('counts the budgets of the current book only', async () => {
    const context = await createTestContext({ books: [TEST_BOOK, TRIP_BOOK] });
    for (const bookId of [TEST_BOOK.id, TRIP_BOOK.id]) {
      const budget = { id: createId(), bookId, tagName: null, limitMinor: 100 };
      await saveBudget(context.database, budget);
    }

    await renderSettings({ context });

    expect(await findRowValue('Budgets', '1 budget')).toBeOnTheScreen();
  });

  it.each([
    [null, 'None yet'],
    ['2026-10-19T22:00:00.000Z', 'Oct 20'],
    ['2025-10-19T22:00:00.000Z', 'Oct 20, 2025'],
  ])('shows a last backup at %s as "%s"', async (lastBackupAt, value) => {
    await renderWithSettings({ lastBackupAt });

    expect(await findRowValue('Backup', value)).toBeOnTheScreen();
  });

  it('names the widget book', async () => {
    await renderWithSettings({ widgetBookId: TRIP_BOOK.id });

    expect(await findRowValue('Widget book', 'Trip')).toBeOnTheScreen();
  });

  it('turns the tiles into rows under large text', async () => {
    await renderSettings({ fontScale: 2 });

    expect(
      await screen.findByRole('button', { name: 'Tag Manager' }),
    ).toHaveStyle({
      flexDirection: 'row',
    });
  });
});

describe('Appearance', () => {
  it('keeps the choice across a cold start', async () => {
    const context = await renderSettings();
    await pressControl(/^Appearance/);
    await pressControl('Dark', 'radio');
    await findRowValue('Appearance', 'Dark');
    screen.unmount();

    await renderSettings({ context });

    expect(await findRowValue('Appearance', 'Dark')).toBeOnTheScreen();
  });

  it('reports a choice that could not be saved', async () => {
    const { platform } = await renderSettings();
    platform.flags.setItem = () => Promise.reject(new Error('ENOSPC'));

    await pressControl(/^Appearance/);
    await pressControl('Dark', 'radio');

    expect(
      await screen.findByText('Could not save the change'),
    ).toBeOnTheScreen();
  });
});
