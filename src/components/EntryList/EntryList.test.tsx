import { screen } from '@testing-library/react-native';
import { buildEntry, TEST_BOOK } from '../../../test/builders';
import { failStatements } from '../../../test/failStatements';
import { pressControl, renderApp } from '../../../test/renderApp';
import { runAccessibilityAction } from '../../../test/runAccessibilityAction';
import { saveBook } from '../../database/books';
import { getLedgerCounts } from '../../database/ledgerCounts';

const entries = [
  buildEntry({ note: 'Flat white', amountMinor: 480, tagNames: ['coffee'] }),
];
const ROW_NAME = 'Flat white, −$4.80, #coffee';

async function renderAfterDelete() {
  const context = await renderApp({ entries });
  await runAccessibilityAction(ROW_NAME, 'delete');
  await screen.findByText('No entries this month');
  return context;
}

it('opens the editor when a row is pressed', async () => {
  await renderApp({ entries });

  await pressControl(ROW_NAME);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Flat white');
});

it('names the deleted entry in a notice', async () => {
  await renderAfterDelete();

  expect(screen.getByText('Deleted “Flat white”')).toBeOnTheScreen();
});

it('brings a deleted entry back on Undo', async () => {
  await renderAfterDelete();

  await pressControl('Undo');

  expect(await screen.findByLabelText(ROW_NAME)).toBeOnTheScreen();
});

it('keeps the row and says so when the delete fails', async () => {
  const { connection } = await renderApp({ entries });
  failStatements(connection, /DELETE FROM entry/);

  await runAccessibilityAction(ROW_NAME, 'delete');

  expect(await screen.findByText(/^Could not delete/)).toBeOnTheScreen();
  expect(screen.getByLabelText(ROW_NAME)).toBeOnTheScreen();
});

it('offers to repeat a failed Undo', async () => {
  const { connection } = await renderAfterDelete();
  const removeFailure = failStatements(connection, /INSERT INTO entry/);
  await pressControl('Undo');
  await screen.findByText('Could not bring the entry back.');

  removeFailure();
  await pressControl('Try again');

  expect(await screen.findByLabelText(ROW_NAME)).toBeOnTheScreen();
});

it('refuses an Undo after the currency changed', async () => {
  const { database } = await renderAfterDelete();
  await saveBook(database, { ...TEST_BOOK, currency: 'JPY' });

  await pressControl('Undo');

  expect(await screen.findByText(/uses another currency/)).toBeOnTheScreen();
  expect(await getLedgerCounts(database)).toMatchObject({ entryCount: 0 });
});
