import { screen, waitFor } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import { deferFailure } from '../../../test/deferFailure';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';

const TRIP = buildBook({ currency: 'EUR' });

async function renderExport() {
  const context = await renderApp({
    books: [TEST_BOOK, TRIP],
    entries: [
      buildEntry(),
      buildEntry({ bookId: TRIP.id, date: '2025-01-01' }),
    ],
  });
  await navigateTo('ExportCsv');
  return context;
}

it('shares the current book and month by default', async () => {
  const { platform } = await renderExport();

  await pressControl('Export 1 entry');

  expect(await screen.findByText('CSV file exported')).toBeOnTheScreen();
  expect(platform.fileDialogs.sharedFiles).toMatchObject([
    { name: 'household-2026-10.csv' },
  ]);
});

it('counts the entries of the selected books and range', async () => {
  await renderExport();

  await pressControl('All books', 'radio');
  await pressControl('All time', 'radio');

  expect(
    await screen.findByRole('button', { name: 'Export 2 entries' }),
  ).toBeEnabled();
});

it('disables the export of an empty range', async () => {
  await renderExport();

  await pressControl('Trip', 'radio');

  expect(
    await screen.findByRole('button', { name: 'No entries in this range' }),
  ).toBeDisabled();
});

it('reports nothing when the share sheet is cancelled', async () => {
  const { platform } = await renderExport();
  platform.fileDialogs.onShare = jest.fn(async () => 'cancelled');

  await pressControl('Export 1 entry');

  await waitFor(() => expect(platform.fileDialogs.onShare).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export 1 entry', busy: false });
  expect(screen.queryByText(/exported|Could not/)).toBeNull();
});

it('shares no file when writing fails', async () => {
  const { platform } = await renderExport();
  const { appendText } = platform.fileSystem;
  platform.fileSystem.appendText = (path, text) =>
    path.endsWith('.csv')
      ? Promise.reject(new Error('ENOSPC'))
      : appendText(path, text);

  await pressControl('Export 1 entry');

  expect(
    await screen.findByText('Could not export the file'),
  ).toBeOnTheScreen();
  expect(platform.fileDialogs.sharedFiles).toEqual([]);
});

it('reports a failure that occurs after Back', async () => {
  const { platform } = await renderExport();
  const failShare = deferFailure(platform.fileDialogs, 'onShare');
  await pressControl('Export 1 entry');
  await pressControl('Back');

  await failShare();

  expect(
    await screen.findByText('Could not export the file'),
  ).toBeOnTheScreen();
});
