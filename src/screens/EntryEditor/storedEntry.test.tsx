import { screen } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import {
  listSavedEntries,
  openEditorFrom,
  saveAndClose,
  typeAmount,
  waitUntilEditorCloses,
} from '../../../test/entryEditor';
import { failStatements } from '../../../test/failStatements';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';

describe('a stored entry', () => {
  const entry = buildEntry({
    note: 'Lunch',
    date: '2026-10-16',
    tagNames: ['food'],
  });

  it('changes only the edited field', async () => {
    const { database } = await renderApp({ entries: [entry] });

    await openEditorFrom(/^Lunch/);
    await typeAmount('12');
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { ...entry, amountMinor: 1200 },
    ]);
  });

  it('is edited in its own book and currency', async () => {
    const tripBook = buildBook({ currency: 'JPY' });
    const { database } = await renderApp({
      books: [TEST_BOOK, tripBook],
      entries: [{ ...entry, bookId: tripBook.id }],
    });
    await navigateTo('Search');
    await pressControl('All books', 'switch');
    await pressControl(/^#food/);

    await openEditorFrom(/^Lunch/);
    await typeAmount('900');
    await saveAndClose();

    expect(await listSavedEntries(database, tripBook.id)).toMatchObject([
      { amountMinor: 900 },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    const { database } = await renderApp({ entries: [entry] });

    await openEditorFrom(/^Lunch/);
    await pressControl('Delete');
    await screen.findByText(
      '“Lunch”, −$10.00 on Oct 16, will be removed from Household.',
    );
    await pressControl('Delete');
    await waitUntilEditorCloses();

    expect(await listSavedEntries(database)).toEqual([]);
  });

  it('stays when the confirmation is cancelled', async () => {
    const { database } = await renderApp({ entries: [entry] });

    await openEditorFrom(/^Lunch/);
    await pressControl('Delete');
    await pressControl('Cancel');

    expect(await listSavedEntries(database)).toMatchObject([entry]);
  });

  it('reports a failed delete in the dialog', async () => {
    const { connection } = await renderApp({ entries: [entry] });
    await openEditorFrom(/^Lunch/);
    failStatements(connection, /^DELETE/);

    await pressControl('Delete');
    await pressControl('Delete');

    expect(
      await screen.findByText('Could not save the change'),
    ).toBeOnTheScreen();
  });
});
