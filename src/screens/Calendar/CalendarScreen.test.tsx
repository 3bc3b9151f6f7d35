import { act, screen } from '@testing-library/react-native';
import { buildEntry, buildLocale } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { failStatements } from '../../../test/failStatements';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';

const entries = [
  buildEntry({ date: '2026-10-15', note: 'Electricity', amountMinor: 7418 }),
  buildEntry({ date: '2026-10-15', type: 'income', amountMinor: 1850000 }),
  buildEntry({ date: '2026-10-22', note: 'Gum', amountMinor: 40 }),
];

async function renderCalendar(options = {}) {
  const context = await renderApp({ entries, ...options });
  await navigateTo('Tabs', { screen: 'Calendar' });
  return context;
}

const findButton = name => screen.findByRole('button', { name });

it('shows rounded and abbreviated totals in a day cell', async () => {
  await renderCalendar();

  expect(
    await findButton('October 15, 2026, Expense $74.18, Income $18,500.00'),
  ).toHaveTextContent('15−74+19K');
});

it('does not round a small expense to zero', async () => {
  await renderCalendar();

  expect(await findButton(/^October 22, 2026, Expense/)).toHaveTextContent(
    '22−<1',
  );
});

it('lists only the entries of the selected day', async () => {
  await renderCalendar();

  await pressControl(/^October 15, 2026/);

  expect(await findButton(/^Electricity/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Gum/ })).toBeNull();
});

it('shows the empty state of a day without entries', async () => {
  await renderCalendar();

  await pressControl('October 4, 2026');

  expect(await screen.findByText('No entries on this day')).toBeOnTheScreen();
});

it('starts the week on Monday in the United Kingdom', async () => {
  await renderCalendar({ locale: buildLocale('en-GB', 'GBP') });

  const [firstWeekday] = screen.getAllByText(/^(Sun|Mon)$/, {
    includeHiddenElements: true,
  });

  expect(firstWeekday).toHaveTextContent('Mon');
});

it('reaches a month of another year without stepping', async () => {
  await renderCalendar();

  await pressControl('October 2026');
  await pressControl('2026');
  await pressControl('2019');
  await pressControl('March 2019');

  expect(await findButton('March 1, 2019')).toBeSelected();
});

it('shares the selected month with Home', async () => {
  await renderCalendar();

  await pressControl('Previous month');
  await pressControl('Home', 'tab');

  expect(await findButton('September 2026')).toBeOnTheScreen();
});

it('selects the new day when the app resumes after midnight', async () => {
  const { platform } = await renderCalendar();

  await act(async () => platform.simulateBackground(86_400_000));

  expect(await findButton('October 23, 2026')).toBeSelected();
});

it('closes the month sheet on Android Back', async () => {
  const { platform } = await renderCalendar();
  await pressControl('October 2026');

  await act(async () => platform.device.pressBack());

  expect(screen.queryByRole('button', { name: 'This month' })).toBeNull();
});

it('shows a dash for each total after a failed read', async () => {
  const { connection } = await renderCalendar();
  failStatements(connection, /AS incomeMinor/);

  await pressControl('Next month');

  expect(await screen.findAllByText('—')).toHaveLength(3);
});

it('loads the entries on retry after a failed read', async () => {
  const context = await createTestContext({ entries });
  const removeFailure = failStatements(context.connection, /entryJson/);
  await renderCalendar({ context });
  await screen.findByText('Could not load entries');

  removeFailure();
  await pressControl('Try again');

  expect(await findButton(/^Gum/)).toBeOnTheScreen();
});
