import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import {
  closeEditor,
  listSavedEntries,
  openNewEntry,
  saveAndClose,
  typeAmount,
  typeText,
  waitUntilEditorCloses,
} from '../../../test/entryEditor';
import { pressControl, renderApp } from '../../../test/renderApp';
import { saveBook } from '../../database/books';
import { updateSettings } from '../../database/settings';
import { setPasscode } from '../../services/lock/passcode';

const getAmountField = () => screen.getByLabelText('Amount');

async function typeDraft() {
  await openNewEntry();
  await typeAmount('12');
  await typeText('Note', 'Tea');
}

function pressAndroidBack() {
  fireEvent(screen.getByTestId('Modal'), 'requestClose');
}

describe('a closed draft', () => {
  it('returns with every field', async () => {
    const { database } = await renderApp();
    await typeDraft();
    await pressControl('Add #coffee');
    await typeText('Add tag', 'work');
    await closeEditor();

    await openNewEntry();
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { amountMinor: 1200, note: 'Tea', tagNames: ['coffee', 'work'] },
    ]);
  });

  it('is emptied by Discard', async () => {
    await renderApp();
    await typeDraft();
    await closeEditor();

    await openNewEntry();
    await pressControl('Discard');

    expect(getAmountField()).toHaveDisplayValue('$0');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('does not return after Discard', async () => {
    await renderApp();
    await typeDraft();
    await closeEditor();
    await openNewEntry();
    await pressControl('Discard');
    await closeEditor();

    await openNewEntry();

    expect(getAmountField()).toHaveDisplayValue('$0');
  });

  it('does not overwrite its entry with the next one', async () => {
    const { database } = await renderApp();
    await typeDraft();
    await closeEditor();
    await openNewEntry();
    await saveAndClose();

    await openNewEntry();
    await typeAmount('3');
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { amountMinor: 300, note: '' },
      { amountMinor: 1200, note: 'Tea' },
    ]);
  });

  it('is not kept when nothing was typed', async () => {
    await renderApp();
    await openNewEntry();
    await pressControl('Income', 'radio');
    await closeEditor();

    await openNewEntry();

    expect(screen.getByRole('radio', { name: 'Expense' })).toBeChecked();
    expect(screen.queryByText('Unsaved draft')).toBeNull();
  });

  it('takes the new date on the next day', async () => {
    const { database, platform } = await renderApp();
    await typeDraft();
    await closeEditor();

    await act(async () => platform.simulateBackground(86_400_000));
    await openNewEntry();
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { date: '2026-10-23' },
    ]);
  });

  it('does not appear in another book', async () => {
    const tripBook = buildBook();
    const { database } = await renderApp({ books: [TEST_BOOK, tripBook] });
    await typeDraft();
    await closeEditor();

    await act(() => updateSettings(database, { currentBookId: tripBook.id }));
    await screen.findByText('Trip');
    await openNewEntry();

    expect(getAmountField()).toHaveDisplayValue('$0');
  });

  it('loses only its amount when the currency changes', async () => {
    const { database } = await renderApp();
    await typeDraft();
    await closeEditor();

    await act(() => saveBook(database, { ...TEST_BOOK, currency: 'JPY' }));
    await screen.findAllByText(/JPY/);
    await openNewEntry();

    expect(getAmountField()).toHaveDisplayValue('¥0');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tea');
  });

  it('of a stored entry is separate from that of a new one', async () => {
    await renderApp({ entries: [buildEntry({ note: 'Lunch' })] });
    await pressControl(/^Lunch/);
    await typeAmount('7');
    await closeEditor();
    await typeDraft();
    await closeEditor();

    await pressControl(/^Lunch/);

    expect(getAmountField()).toHaveDisplayValue('−$7');
  });
});

describe('Android Back', () => {
  it('closes a picker before the editor', async () => {
    await renderApp();
    await openNewEntry();
    await pressControl('Date, Today');

    pressAndroidBack();
    await typeAmount('5');

    expect(getAmountField()).toHaveDisplayValue('−$5');
  });

  it('closes the editor and keeps the draft', async () => {
    await renderApp();
    await typeDraft();

    pressAndroidBack();
    await waitUntilEditorCloses();
    await openNewEntry();

    expect(getAmountField()).toHaveDisplayValue('−$12');
  });
});

it('unmounts the sheet while locked and returns with the draft', async () => {
  const context = await renderApp();
  await act(() => setPasscode(context, '1234'));
  await typeDraft();

  await act(async () => context.platform.simulateBackground(61_000));
  expect(
    screen.queryByTestId('Modal', { includeHiddenElements: true }),
  ).toBeNull();
  for (const digit of '1234') {
    await pressControl(digit);
  }

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('−$12');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tea');
});
