import { screen } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../../../test/builders';
import {
  buildBudget,
  buildRule,
  createPlanContext,
} from '../../../../test/plans';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { runAccessibilityAction } from '../../../../test/runAccessibilityAction';
import { listBooks } from '../../../database/books';
import { listAutomaticBackups } from '../../../services/backup/automaticBackupFiles';

const tripBook = buildBook({ name: 'Kyoto', currency: 'JPY' });
const bookId = tripBook.id;

async function renderTwoBooks() {
  const context = await createPlanContext({
    books: [TEST_BOOK, tripBook],
    entries: [
      buildEntry({ bookId, amountMinor: 1200 }),
      buildEntry({ bookId, date: '2026-09-30' }),
    ],
    budgets: [buildBudget({ bookId })],
    rules: [buildRule({ bookId }), buildRule({ bookId })],
  });
  return renderApp({ context });
}

async function openDeleteDialog() {
  await pressControl('Household');
  await runAccessibilityAction(/Kyoto/, 'delete');
}

it("lists this calendar month's balance while Home shows another month", async () => {
  await renderTwoBooks();
  await pressControl('Previous month');

  await pressControl('Household');

  expect(await screen.findByText('−¥1,200')).toBeOnTheScreen();
  expect(await screen.findByText('JPY · 2 entries')).toBeOnTheScreen();
});

it('switches to the pressed book', async () => {
  await renderTwoBooks();
  await pressControl('Household');

  await pressControl(/Kyoto/);

  expect(
    await screen.findByLabelText('October balance, −¥1,200'),
  ).toBeOnTheScreen();
});

it('says what a delete removes', async () => {
  await renderTwoBooks();

  await openDeleteDialog();

  expect(
    await screen.findByText(
      /2 entries.*1 budget.*2 recurring entries.*snapshot/,
    ),
  ).toBeOnTheScreen();
});

it('saves a snapshot, then deletes the book', async () => {
  const { database, platform } = await renderTwoBooks();
  await openDeleteDialog();

  await pressControl('Delete');

  await screen.findByRole('button', { name: 'New book' });
  expect(await listBooks(database)).toMatchObject([TEST_BOOK]);
  expect(await listAutomaticBackups(platform.fileSystem)).toContainEqual(
    expect.objectContaining({ reason: 'bookDelete', entryCount: 2 }),
  );
});

it('keeps the book when the snapshot cannot be saved', async () => {
  const { database, platform } = await renderTwoBooks();
  await openDeleteDialog();
  platform.archiver.zipFile = () => Promise.reject(new Error('ENOSPC'));

  await pressControl('Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(/snapshot/);
  expect(await listBooks(database)).toHaveLength(2);
});

it('offers no delete action for the last book', async () => {
  await renderApp();

  await pressControl('Household');

  expect(await screen.findByRole('button', { name: /0 entries/ })).toHaveProp(
    'accessibilityActions',
    [{ name: 'edit', label: 'Edit' }],
  );
});
