import { screen } from '@testing-library/react-native';
import { buildEntry, TEST_BOOK } from '../../../test/builders';
import {
  listSavedEntries,
  openEditorFrom,
  openNewEntry,
  saveAndClose,
  typeAmount,
  waitUntilEditorCloses,
} from '../../../test/entryEditor';
import { buildBudget, buildRule, createPlanContext } from '../../../test/plans';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';
import { listRecurringRules } from '../../database/recurringRules';

describe('Repeat', () => {
  it('saves the entry and a rule for the next occurrence', async () => {
    const { database } = await renderApp();

    await openNewEntry();
    await typeAmount('9');
    await pressControl('Repeat, No repeat');
    await pressControl(/^Monthly/, 'radio');
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { isRecurring: true },
    ]);
    expect(await listRecurringRules(database, TEST_BOOK.id)).toMatchObject([
      { amountMinor: 900, frequency: 'monthly', nextDate: '2026-11-22' },
    ]);
  });

  it('names the first date of a rule that starts later', async () => {
    await renderApp();

    await openNewEntry();
    await typeAmount('9');
    await pressControl('Date, Today');
    await pressControl('October 30, 2026');
    await pressControl('Repeat, No repeat');
    await pressControl(/^Monthly/, 'radio');
    await saveAndClose();

    expect(
      screen.getByText('Will be added to Household from Oct 30, 2026'),
    ).toBeOnTheScreen();
  });

  it('is not offered on an entry that a rule posted', async () => {
    await renderApp({
      entries: [buildEntry({ note: 'Rent', isRecurring: true })],
    });

    await openEditorFrom(/^Rent/);

    expect(screen.getByLabelText('Date, Today')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Repeat/)).toBeNull();
  });
});

describe('editing a rule', () => {
  const rule = buildRule({
    note: 'Gym',
    anchorDate: '2026-08-31',
    nextDate: '2026-11-30',
  });
  const pastEntry = buildEntry({ date: '2026-08-31', isRecurring: true });

  async function openRule() {
    const context = await createPlanContext({
      rules: [rule],
      entries: [pastEntry],
    });
    await renderApp({ context });
    await navigateTo('Recurring');
    await pressControl(/Gym/);
    await openEditorFrom('Edit');
    return context;
  }

  it('changes the rule, but not its anchor or past entries', async () => {
    const { database } = await openRule();

    await typeAmount('45');
    await saveAndClose();

    expect(await listRecurringRules(database, TEST_BOOK.id)).toEqual([
      { ...rule, amountMinor: 4500 },
    ]);
    expect(await listSavedEntries(database)).toMatchObject([pastEntry]);
  });

  it('names the anchor day, and does not offer "No repeat"', async () => {
    await openRule();

    await pressControl('Repeat, Monthly');

    expect(screen.getByText('on day 31')).toBeOnTheScreen();
    expect(screen.queryByText('No repeat')).toBeNull();
  });

  it('deletes the rule and keeps past entries', async () => {
    const { database } = await openRule();

    await pressControl('Delete');
    await screen.findByText('Delete this recurring entry?');
    await pressControl('Delete');
    await waitUntilEditorCloses();

    expect(await listRecurringRules(database, TEST_BOOK.id)).toEqual([]);
    expect(await listSavedEntries(database)).toMatchObject([pastEntry]);
  });
});

describe('a budget', () => {
  async function addCoffee(amount) {
    const budgets = [buildBudget({ tagName: 'coffee', limitMinor: 500 })];
    const context = await renderApp({
      context: await createPlanContext({ budgets }),
    });
    await openNewEntry();
    await typeAmount(amount);
    await pressControl('Add #coffee');
    await saveAndClose();
    return context;
  }

  it('is reported when the saved entry exceeds it', async () => {
    const { database } = await addCoffee('7');

    expect(
      screen.getByText('#coffee is now $2.00 over budget'),
    ).toBeOnTheScreen();
    expect(await listSavedEntries(database)).toHaveLength(1);
  });

  it('is not reported when the saved entry reaches it exactly', async () => {
    await addCoffee('5');

    expect(screen.queryByText(/over budget/)).toBeNull();
  });
});
