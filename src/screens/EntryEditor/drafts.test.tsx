import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { delayCommits } from '../../../test/delayCommits';
import {
  closeEditor,
  listSavedEntries,
  openEditorFrom,
  openNewEntry,
  saveAndClose,
  typeAmount,
  typeText,
  waitUntilEditorCloses,
} from '../../../test/entryEditor';
import { pressControl, renderApp } from '../../../test/renderApp';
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
    await renderApp({ books: [TEST_BOOK, buildBook()] });
    await typeDraft();
    await closeEditor();

    await pressControl('Household');
    await pressControl(/^Trip/);
    await screen.findByLabelText('Trip');
    await openNewEntry();

    expect(getAmountField()).toHaveDisplayValue('$0');
  });

  it('loses only its amount when the currency changes', async () => {
    await renderApp();
    await typeDraft();
    await closeEditor();

    await pressControl('USD · Change');
    await typeText('Search by name or code', 'JPY');
    await pressControl(/^JPY/, 'radio');
    await screen.findByText('JPY · Change');
    await openNewEntry();

    expect(getAmountField()).toHaveDisplayValue('¥0');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tea');
  });

  it('of a stored entry is separate from that of a new one', async () => {
    await renderApp({ entries: [buildEntry({ note: 'Lunch' })] });
    await openEditorFrom(/^Lunch/);
    await typeAmount('7');
    await closeEditor();
    await typeDraft();
    await closeEditor();

    await openEditorFrom(/^Lunch/);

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

describe('the lock', () => {
  async function unlockApp() {
    for (const digit of '1234') {
      await pressControl(digit);
    }
  }

  async function typeDraftWithLockOn() {
    const context = await createTestContext();
    await setPasscode(context, '1234');
    await renderApp({ context });
    await unlockApp();
    await typeDraft();
    return context;
  }

  it('unmounts the sheet', async () => {
    const { platform } = await typeDraftWithLockOn();

    await act(async () => platform.simulateBackground(61_000));

    expect(
      screen.queryByTestId('Modal', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('returns to the draft', async () => {
    const { database, platform } = await typeDraftWithLockOn();

    await act(async () => platform.simulateBackground(61_000));
    await unlockApp();
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { amountMinor: 1200, note: 'Tea' },
    ]);
  });

  it('leaves no draft of a save that it interrupted', async () => {
    const { connection, platform } = await typeDraftWithLockOn();
    const releaseCommits = delayCommits(connection);
    await pressControl('Save');

    await act(async () => platform.simulateBackground(61_000));
    releaseCommits();
    await unlockApp();
    await openNewEntry();

    expect(getAmountField()).toHaveDisplayValue('$0');
  });
});
