import { act, screen, userEvent } from '@testing-library/react-native';
import { buildEntry, TEST_BOOK } from '../../../../test/builders';
import { failStatements } from '../../../../test/failStatements';
import {
  buildBudget,
  buildRule,
  createPlanContext,
} from '../../../../test/plans';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { runAccessibilityAction } from '../../../../test/runAccessibilityAction';
import { listBooks } from '../../../database/books';

async function enterName(name) {
  await userEvent.setup().paste(await screen.findByLabelText('Name'), name);
}

async function openNewBook(name) {
  const context = await renderApp();
  await pressControl('Household');
  await pressControl('New book');
  await enterName(name);
  return context;
}

async function openExistingBook(rows = {}) {
  await renderApp({ context: await createPlanContext(rows) });
  await pressControl('Household');
  await runAccessibilityAction(/Household/, 'edit');
}

describe('a new book', () => {
  it('is saved with its name, colour and currency, and opens', async () => {
    const { database } = await openNewBook(' Kyoto ');
    await pressControl('Pink', 'radio');
    await pressControl(/^Currency/);
    await userEvent
      .setup()
      .paste(screen.getByLabelText('Search by name or code'), 'yen');
    await pressControl('JPY, Japanese Yen', 'radio');

    await pressControl('Save');

    expect(await screen.findByText('JPY · Change')).toBeOnTheScreen();
    expect(await listBooks(database)).toMatchObject([
      TEST_BOOK,
      { name: 'Kyoto', color: '#F2609A', currency: 'JPY' },
    ]);
  });

  it('starts with a colour that no book has', async () => {
    await openNewBook('');

    expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  });

  it('shows the typed name in the preview', async () => {
    await openNewBook('Kyoto');

    expect(await screen.findByText('Kyoto')).toBeOnTheScreen();
  });

  it.each([
    ['  ', /Enter a name/],
    ['a'.repeat(31), /Up to 30 characters/],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    const { database } = await openNewBook(name);

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await listBooks(database)).toHaveLength(1);
  });

  it('keeps the name and says so when the write fails', async () => {
    const { connection } = await openNewBook('Kyoto');
    failStatements(connection, /INSERT INTO book/);

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Could not save/,
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kyoto');
  });

  it('asks before Android Back discards the name', async () => {
    const { platform } = await openNewBook('Kyoto');

    await act(async () => platform.device.pressBack());
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kyoto');
  });

  it('returns to the switcher on Discard', async () => {
    await openNewBook('Kyoto');

    await pressControl('Close');
    await pressControl('Discard');

    expect(await screen.findByText('October balances')).toBeOnTheScreen();
  });
});

describe('an existing book', () => {
  it('shows its new name in the switcher', async () => {
    await openExistingBook();
    await enterName('Family');

    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: /Family/ }),
    ).toBeSelected();
  });

  it('closes without a question when nothing changed', async () => {
    await openExistingBook();

    await pressControl('Close');

    expect(await screen.findByText('October balances')).toBeOnTheScreen();
  });

  it.each([
    ['entries', { entries: [buildEntry()] }],
    ['budgets', { budgets: [buildBudget()] }],
    ['recurring entries', { rules: [buildRule()] }],
  ])('has a fixed currency while it has %s', async (reason, rows) => {
    await openExistingBook(rows);

    await screen.findByText(
      `The currency is fixed because this book has ${reason}.`,
    );

    expect(screen.getByRole('button', { name: /^Currency/ })).toBeDisabled();
  });

  it('has no Delete button when it is the last book', async () => {
    await openExistingBook();

    await screen.findByText('Edit book');

    expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
  });
});
