import { act, screen, userEvent } from '@testing-library/react-native';
import { buildLocale, TEST_BOOK, TEST_TODAY } from '../../../test/builders';
import { delayCommits } from '../../../test/delayCommits';
import {
  listSavedEntries,
  openNewEntry,
  saveAndClose,
  typeAmount,
  typeText,
  waitUntilEditorCloses,
} from '../../../test/entryEditor';
import { failStatements } from '../../../test/failStatements';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';

describe('adding an entry', () => {
  it('saves an expense for today from digits, a tag and Save', async () => {
    const { database } = await renderApp();

    await openNewEntry();
    await typeAmount('4.8');
    await pressControl('Add #coffee');
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      {
        type: 'expense',
        amountMinor: 480,
        date: TEST_TODAY,
        tagNames: ['coffee'],
      },
    ]);
  });

  it('saves the result of a calculation as income', async () => {
    const { database } = await renderApp();

    await openNewEntry();
    await pressControl('Income', 'radio');
    await typeAmount('37/2+6');
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { type: 'income', amountMinor: 2450 },
    ]);
  });

  it('reads 14,99 as 1499 minor units in German', async () => {
    const { database } = await renderApp({
      books: [{ ...TEST_BOOK, currency: 'EUR' }],
      locale: buildLocale('de-DE', 'EUR'),
    });

    await openNewEntry('Eintrag hinzufügen');
    await typeText('Betrag', '14,99');
    await saveAndClose('Speichern');

    expect(await listSavedEntries(database)).toMatchObject([
      { amountMinor: 1499 },
    ]);
  });

  it('has a "00" key for a currency without a minor unit', async () => {
    await renderApp({ books: [{ ...TEST_BOOK, currency: 'JPY' }] });

    await openNewEntry();
    await typeAmount(['1', '2', '00']);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('−¥1,200');
  });

  it('gives haptic feedback for each key and for Save', async () => {
    const { platform } = await renderApp();

    await openNewEntry();
    await typeAmount('12');
    await saveAndClose();

    expect(platform.device.hapticCount).toBe(3);
  });
});

describe('validation', () => {
  it.each([
    ['', 'Enter an amount above zero'],
    ['5/0', 'Cannot divide by zero'],
    ['999999*99999', 'Up to $9,999,999,999.99'],
  ])('rejects the amount "%s" with "%s"', async (keys, message) => {
    const { database } = await renderApp();

    await openNewEntry();
    await typeAmount(keys);
    await pressControl('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await listSavedEntries(database)).toEqual([]);
  });

  it('returns to the keypad for a missing amount, and clears the error on a key', async () => {
    await renderApp();
    await openNewEntry();
    await typeText('Note', 'Tea');
    await pressControl('Save');
    await screen.findByText('Enter an amount above zero');

    await typeAmount('3');

    expect(screen.queryByText('Enter an amount above zero')).toBeNull();
  });

  it('keeps a note of 201 characters and names the limit', async () => {
    const note = 'a'.repeat(201);
    await renderApp();

    await openNewEntry();
    await typeAmount('3');
    await userEvent.setup().paste(screen.getByLabelText('Note'), note);
    await pressControl('Save');

    expect(
      await screen.findByText('Up to 200 characters per note'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  });
});

describe('dates', () => {
  it('uses the local date when UTC is still in the previous month', async () => {
    const { database } = await renderApp({
      now: new Date('2027-04-01T07:30:00+09:00'),
    });

    await openNewEntry();
    await typeAmount('5');
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { date: '2027-04-01' },
    ]);
  });

  it('moves "Today" on when the open editor resumes the next day', async () => {
    const { database, platform } = await renderApp();
    await navigateTo('Calendar');
    await openNewEntry();
    await typeAmount('5');

    await act(async () => platform.simulateBackground(86_400_000));
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { date: '2026-10-23' },
    ]);
  });
});

describe('after saving', () => {
  it('shows the row of an entry in another month', async () => {
    await renderApp({ now: new Date('2026-10-01T09:00:00') });

    await openNewEntry();
    await typeAmount('5');
    await pressControl('Date, Today');
    await pressControl('Yesterday');
    await typeText('Note', 'Tea');
    await saveAndClose();

    expect(
      await screen.findByRole('button', { name: 'Tea, −$5.00' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Saved to Household for Sep 30, 2026'),
    ).toBeOnTheScreen();
  });

  it('shows a notice on a tab without the row', async () => {
    await renderApp();
    await navigateTo('Settings');

    await openNewEntry();
    await typeAmount('5');
    await saveAndClose();

    expect(
      screen.getByText('Saved to Household for Oct 22, 2026'),
    ).toBeOnTheScreen();
  });
});

describe('a failed or slow write', () => {
  it('keeps the draft, and saves one entry on retry', async () => {
    const { connection, database } = await renderApp();
    await openNewEntry();
    await typeAmount('5');
    await typeText('Note', 'Tea');
    const removeFailure = failStatements(connection, /^COMMIT/);

    await pressControl('Save');
    await screen.findByText('Could not save the change');
    removeFailure();
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { amountMinor: 500, note: 'Tea' },
    ]);
  });

  it('ignores keys, Save and Close until the write ends', async () => {
    const { connection, database } = await renderApp();
    const releaseCommits = delayCommits(connection);
    await openNewEntry();
    await typeAmount('5');

    await pressControl('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });
    await typeAmount('7');
    await pressControl('Save');
    await pressControl('Close');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('−$5');
    releaseCommits();
    await waitUntilEditorCloses();

    expect(await listSavedEntries(database)).toMatchObject([
      { amountMinor: 500 },
    ]);
  });
});
