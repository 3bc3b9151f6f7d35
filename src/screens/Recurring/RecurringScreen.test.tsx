import { screen } from '@testing-library/react-native';
import { buildBook, TEST_BOOK } from '../../../test/builders';
import {
  openNewEntry,
  saveAndClose,
  typeAmount,
} from '../../../test/entryEditor';
import { failStatements } from '../../../test/failStatements';
import {
  buildRule,
  createPlanContext,
  listEntryDates,
} from '../../../test/plans';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';

const RENT_RULE = buildRule({ nextDate: '2026-11-01' });
const PAUSED_RULE = buildRule({
  note: 'Gym',
  nextDate: '2026-03-26',
  isPaused: true,
});
const WEEKLY_RULE = buildRule({
  note: 'Yoga',
  amountMinor: 1200,
  frequency: 'weekly',
  nextDate: '2026-10-24',
});

async function openRecurring(rules, books = undefined) {
  const context = await createPlanContext({ rules, books });
  await renderApp({ context });
  await navigateTo('Recurring');
  return context;
}

it('lists the rules by next date, with the paused ones last', async () => {
  await openRecurring([PAUSED_RULE, RENT_RULE, WEEKLY_RULE]);

  const texts = await screen.findAllByText(
    /^(Next in .*|Paused|Rent|Gym|Yoga)$/,
  );

  const expectedTexts = [
    'Next in October',
    'Yoga',
    'Next in November',
    'Rent',
    'Paused',
    'Gym',
  ];
  expectedTexts.forEach((text, index) =>
    expect(texts[index]).toHaveTextContent(text),
  );
});

it('sums what is still to come this month', async () => {
  const incomeRule = buildRule({
    type: 'income',
    amountMinor: 10000,
    nextDate: '2026-10-30',
  });

  await openRecurring([PAUSED_RULE, RENT_RULE, WEEKLY_RULE, incomeRule]);

  expect(await screen.findByText('+$76.00')).toBeOnTheScreen();
  expect(screen.getByText('$100.00 in · $24.00 out')).toBeOnTheScreen();
});

it('counts and lists a new rule from its future first date', async () => {
  await openRecurring([WEEKLY_RULE]);
  await openNewEntry();
  await typeAmount('100');
  await pressControl('Date, Today');
  await pressControl(/October 28/);

  await saveAndClose();

  expect(await screen.findByText('−$124.00')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Next on October 28, 2026$/ }),
  ).toBeOnTheScreen();
});

it('shows the empty state when only another book has rules', async () => {
  const otherBook = buildBook();

  await openRecurring(
    [buildRule({ bookId: otherBook.id })],
    [TEST_BOOK, otherBook],
  );

  expect(await screen.findByText('Nothing repeats yet')).toBeOnTheScreen();
});

it('edits a rule in the entry editor', async () => {
  await openRecurring([RENT_RULE]);
  await pressControl(/^Rent/);
  await pressControl(/^Edit/);

  await pressControl('7');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: /^Rent, −\$7.00.*November 1/ }),
  ).toBeOnTheScreen();
});

it('pauses a rule', async () => {
  await openRecurring([RENT_RULE]);
  await pressControl(/^Rent/);

  await pressControl(/^Pause/);

  expect(
    await screen.findByRole('button', { name: /^Rent.*Paused$/ }),
  ).toBeOnTheScreen();
});

it('resumes a rule without posting the paused time', async () => {
  const { database } = await openRecurring([PAUSED_RULE]);
  await pressControl(/^Gym/);

  await pressControl(/^Resume/);

  expect(
    await screen.findByRole('button', { name: /^Gym.*October 26, 2026$/ }),
  ).toBeOnTheScreen();
  expect(await listEntryDates(database)).toEqual([]);
});

it('shows a failed pause', async () => {
  const { connection } = await openRecurring([RENT_RULE]);
  failStatements(connection, /INSERT INTO recurring_rule /);
  await pressControl(/^Rent/);

  await pressControl(/^Pause/);

  expect(
    await screen.findByText('Could not save the change'),
  ).toBeOnTheScreen();
});

it('deletes a rule after confirmation', async () => {
  await openRecurring([RENT_RULE]);
  await pressControl(/^Rent/);
  await pressControl('Delete');
  await screen.findByText('Delete this recurring entry?');

  await pressControl('Delete');

  expect(await screen.findByText('Nothing repeats yet')).toBeOnTheScreen();
});
