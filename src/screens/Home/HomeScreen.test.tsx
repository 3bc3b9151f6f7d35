import { act, screen } from '@testing-library/react-native';
import { buildEntry, TEST_BOOK } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { failStatements } from '../../../test/failStatements';
import { buildBudget, createPlanContext } from '../../../test/plans';
import { pressControl, renderApp } from '../../../test/renderApp';

const entries = [
  buildEntry({ amountMinor: 2450 }),
  buildEntry({ amountMinor: 550 }),
  buildEntry({ date: '2026-10-21', type: 'income', amountMinor: 12000 }),
  buildEntry({ date: '2026-10-21', amountMinor: 2000 }),
  buildEntry({ date: '2026-10-03', amountMinor: 1000 }),
  buildEntry({ date: '2026-09-10', amountMinor: 4000, note: 'Concert' }),
];

describe('a month with entries', () => {
  it('shows its totals and the change from the previous month', async () => {
    await renderApp({ entries });

    expect(
      await screen.findByLabelText(/^Expense, −\$60.00, \+50% compared/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('October balance, +$60.00')).toBeOnTheScreen();
  });

  it('groups entries by day, newest first', async () => {
    await renderApp({ entries });
    await screen.findByText('Today');

    const titles = screen
      .getAllByRole('heading')
      .map(heading => heading.props.children);

    expect(titles).toEqual(['Today', 'Yesterday', 'Saturday']);
  });

  it("shows each day's balance as its subtotal", async () => {
    await renderApp({ entries });

    expect(await screen.findByText('−$30.00')).toBeOnTheScreen();
    expect(screen.getByText('+$100.00')).toBeOnTheScreen();
  });

  it('steps to the previous month', async () => {
    await renderApp({ entries });

    await pressControl('Previous month');

    expect(await screen.findByText('Concert')).toBeOnTheScreen();
    expect(
      await screen.findByLabelText('September balance, −$40.00'),
    ).toBeOnTheScreen();
  });

  it('moves "Today" on when the app resumes the next day', async () => {
    const { platform } = await renderApp({ entries: [buildEntry()] });
    await screen.findByText('Today');

    await act(async () => platform.simulateBackground(24 * 60 * 60 * 1000));

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });

  it('shows a progress pill for each budget', async () => {
    await renderApp({
      context: await createPlanContext({ entries, budgets: [buildBudget()] }),
    });

    expect(await screen.findByText('$100.00 left')).toBeOnTheScreen();
  });
});

describe('amounts', () => {
  it.each([
    ['KRW', 500000, '+₩500,000'],
    ['BHD', 1005, '+BHD 1.005'],
    ['USD', 3_000_000_000, '+$30,000,000.00'],
  ])('shows %s %i as %s', async (currency, amountMinor, expectedText) => {
    await renderApp({
      books: [{ ...TEST_BOOK, currency }],
      entries: [buildEntry({ type: 'income', amountMinor })],
    });

    expect(
      await screen.findByLabelText(`October balance, ${expectedText}`),
    ).toBeOnTheScreen();
  });

  it('says when a total is too large to show exactly', async () => {
    await renderApp({
      entries: Array.from({ length: 9009 }, () =>
        buildEntry({ amountMinor: 999_999_999_999 }),
      ),
    });

    expect(
      await screen.findByLabelText('October balance, Too large to show'),
    ).toBeOnTheScreen();
  });

  it('does not split the width between the cards at 200% text', async () => {
    await renderApp({ width: 320, height: 568, fontScale: 2 });

    expect(await screen.findByLabelText('Income, $0.00')).not.toHaveStyle({
      flex: 1,
    });
  });
});

describe('an empty month', () => {
  it('lets a book without entries change its currency', async () => {
    await renderApp();

    await pressControl('USD · Change');
    await pressControl('EUR, Euro', 'radio');

    expect(
      await screen.findByLabelText('October balance, €0.00'),
    ).toBeOnTheScreen();
  });

  it('offers no currency change when another month has an entry', async () => {
    await renderApp({ entries: [buildEntry({ date: '2026-01-01' })] });
    // The switcher shows the same count, so it has loaded afterwards.
    await pressControl('Household');
    await screen.findByText('USD · 1 entry');

    await pressControl('Close');

    expect(screen.getByText('No entries this month')).toBeOnTheScreen();
    expect(screen.queryByText('USD · Change')).not.toBeOnTheScreen();
  });
});

describe('a failed load', () => {
  it('ends the loading state of the totals', async () => {
    const { connection } = await renderApp({ entries });
    await screen.findByText('Today');
    failStatements(connection, /AS incomeMinor/);

    await pressControl('Next month');

    expect(
      await screen.findByLabelText('November balance, Not available'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('—')).toHaveLength(3);
  });

  it('recovers on "Try again"', async () => {
    const context = await createTestContext({ entries });
    const removeFailure = failStatements(context.connection, /GROUP BY date/);
    await renderApp({ context });
    await screen.findByText('Could not load entries');

    removeFailure();
    await pressControl('Try again');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });
});

describe('a slow load', () => {
  it('shows skeletons instead of zero totals', async () => {
    const { connection } = await renderApp({ entries });
    await screen.findByText('Today');
    connection.execute = () => new Promise(() => {});

    await pressControl('Next month');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('November balance, Loading'),
    ).toBeOnTheScreen();
  });
});
