import { screen, userEvent, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildEntry, TEST_BOOK } from '../../../test/builders';
import { typeAmount } from '../../../test/entryEditor';
import { failStatements } from '../../../test/failStatements';
import { pressControl, renderApp } from '../../../test/renderApp';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { estimateTextWidth } from '../../styles/textWidth';

async function openRanking(overrides, options = {}) {
  await renderApp({
    entries: overrides.map(entry => buildEntry(entry)),
    ...options,
  });
  await pressControl('Ranking', 'tab');
}

function findRow(name) {
  return screen.findByRole('button', { name });
}

describe('RankingScreen', () => {
  it('names the empty state after the selected type', async () => {
    await openRanking([]);
    expect(await screen.findByText('No spending recorded')).toBeOnTheScreen();

    await pressControl('Income', 'radio');

    expect(await screen.findByText('No income recorded')).toBeOnTheScreen();
  });

  it('opens the editor on Income from "No income recorded"', async () => {
    await openRanking([]);
    await pressControl('Income', 'radio');
    await screen.findByText('No income recorded');

    await userEvent.setup().press(screen.getByText('Add entry'));
    await typeAmount('5');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('+$5');
  });

  it('shows the rank, total and share of income', async () => {
    await openRanking([
      { type: 'income', amountMinor: 3000, tagNames: ['salary'] },
      { type: 'income' },
      { tagNames: ['salary'] },
    ]);

    await pressControl('Income', 'radio');

    expect(
      await findRow('1, #salary, +$30.00, 75.0%, 1 entry'),
    ).toBeOnTheScreen();
    expect(
      await findRow('2, (untagged), +$10.00, 25.0%, 1 entry'),
    ).toBeOnTheScreen();
  });

  it('compares each bar with the previous month, also as text', async () => {
    await openRanking([
      { amountMinor: 1500, tagNames: ['food'] },
      { tagNames: ['rent', 'zoo'] },
      { date: '2026-09-05', tagNames: ['food', 'rent'] },
    ]);

    expect(
      await screen.findByRole('img', {
        name: /^#food: \$15.00, previously \$10.00; #rent/,
      }),
    ).toBeOnTheScreen();
    for (const change of ['+50%', 'Same', 'New']) {
      expect(
        screen.getByText(change, { includeHiddenElements: true }),
      ).toBeOnTheScreen();
    }
  });

  it('opens the untagged entries of the same month and type', async () => {
    await openRanking([
      {},
      { type: 'income' },
      { date: '2026-09-30' },
      { tagNames: ['food'] },
    ]);

    await pressControl(/\(untagged\)/);

    expect(
      await screen.findByLabelText('USD total, −$10.00'),
    ).toBeOnTheScreen();
  });

  it('shows every digit of the largest amount at 200% text size', async () => {
    await openRanking([{ amountMinor: MAX_AMOUNT_MINOR, tagNames: ['rent'] }], {
      books: [{ ...TEST_BOOK, currency: 'KRW' }],
      width: 320,
      fontScale: 2,
    });

    const row = await findRow(/#rent/);
    const amount = within(row).getByText('−₩999,999,999,999');
    const { fontSize } = StyleSheet.flatten(amount.props.style);
    expect(estimateTextWidth('−₩999,999,999,999', fontSize)).toBeLessThan(190);
  });

  it('recovers from a failed load', async () => {
    const { connection } = await renderApp({ entries: [buildEntry()] });
    const removeFailure = failStatements(connection, /AS totalMinor/);
    await pressControl('Ranking', 'tab');
    await screen.findByText('Could not load entries');

    removeFailure();
    await pressControl('Try again');

    expect(await findRow(/\(untagged\)/)).toBeOnTheScreen();
  });
});
