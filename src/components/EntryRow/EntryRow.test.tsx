import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildEntry, TEST_BOOK } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function renderRow(overrides, appOptions = {}) {
  await renderApp({ entries: [buildEntry(overrides)], ...appOptions });
  return screen.findByRole('button', { name: /, [−+]/ });
}

it('shows the type when there is no note', async () => {
  const row = await renderRow({ type: 'income' });

  expect(within(row).getByText('Income')).toBeOnTheScreen();
});

it('names the note, amount, tags and recurrence for a screen reader', async () => {
  const row = await renderRow({
    note: 'Rent\nOctober',
    tagNames: ['rent', 'home'],
    isRecurring: true,
  });

  expect(row).toHaveAccessibleName(
    'Rent October, −$10.00, #rent, #home, Recurring',
  );
});

it('replaces the tags that do not fit with their count', async () => {
  const row = await renderRow({
    tagNames: ['bus', 'work', 'weekend_conference', 'refund', 'team'],
  });

  expect(row).toHaveTextContent(/#bus#work\+3/);
});

it('gives the largest amount the whole row at 200% text', async () => {
  const row = await renderRow(
    { amountMinor: 999_999_999_999 },
    { books: [{ ...TEST_BOOK, currency: 'KRW' }], width: 320, fontScale: 2 },
  );

  const amount = within(row).getByText('−₩999,999,999,999');
  expect(StyleSheet.flatten(amount.props.style).fontSize).toBeGreaterThan(16);
  expect(amount).not.toHaveProp('numberOfLines');
});
