import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEntry, TEST_BOOK } from '../../../test/builders';
import { failStatements } from '../../../test/failStatements';
import { buildBudget, createPlanContext } from '../../../test/plans';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';
import { MAX_AMOUNT_MINOR } from '../../domain/money';

/** $47.15 spent on #coffee, with one budget for it. */
function buildCoffeeLedger(limitMinor = 5500) {
  return {
    entries: [buildEntry({ amountMinor: 4715, tagNames: ['coffee'] })],
    budgets: [buildBudget({ tagName: 'coffee', limitMinor })],
  };
}

async function openBudgets(options = {}, screenOptions = {}) {
  const context = await createPlanContext(options);
  await renderApp({ context, ...screenOptions });
  await navigateTo('Budgets');
  return context;
}

async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

async function expectTexts(...texts) {
  for (const text of texts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
}

async function pickTag(text) {
  await pressControl('Choose a tag');
  fireEvent.changeText(await screen.findByLabelText('Add tag'), `${text} `);
}

describe('list', () => {
  it.each([
    [10000, ['On track', '$52.85', '$5.28 left per day']],
    [5500, ['Almost spent', '$7.85', '$0.78 left per day']],
    [4000, ['Over budget', '$7.15', 'Resets Nov 1', '0 of 1 within budget']],
  ])(
    'shows the progress toward a limit of %i',
    async (limitMinor, expectedTexts) => {
      await openBudgets(buildCoffeeLedger(limitMinor));

      await expectTexts(...expectedTexts);
    },
  );

  it("shows today's position in the month", async () => {
    await openBudgets(buildCoffeeLedger());

    await expectTexts('Household · 10 days left', 'Today, day 22 of 31');
  });

  it('shows no daily figures for a past month', async () => {
    await openBudgets(buildCoffeeLedger());

    await pressControl('Previous month');

    await expectTexts('$0.00 of $55.00', 'Within budget');
    expect(screen.queryByText(/per day|Today/)).not.toBeOnTheScreen();
  });

  it('shows every digit of the largest limit at 200% text size', async () => {
    await openBudgets(
      {
        books: [{ ...TEST_BOOK, currency: 'KRW' }],
        budgets: [buildBudget({ limitMinor: MAX_AMOUNT_MINOR })],
      },
      { width: 320, height: 568, fontScale: 2 },
    );

    const remainder = await screen.findByText('₩999,999,999,999');
    expect(remainder).not.toHaveProp('numberOfLines');
    expect(remainder).toHaveProp('allowFontScaling', false);
  });

  it('loads again after a failure', async () => {
    const context = await createPlanContext();
    const removeFailure = failStatements(context.connection, /AS limitMinor/);
    await renderApp({ context });
    await navigateTo('Budgets');
    await screen.findByText('Could not load budgets');
    removeFailure();

    await pressControl('Try again');

    await expectTexts('No budgets yet');
  });
});

describe('editor', () => {
  it('creates a whole-book budget by default', async () => {
    await openBudgets();

    await pressControls('New budget', '9', 'Multiply', '4', 'Save');

    await expectTexts('$0.00 of $36.00', 'Whole book');
  });

  it('creates a budget for a new tag', async () => {
    await openBudgets();
    await pressControls('New budget', '5');

    await pickTag('Pets');
    await pressControl('Save');

    await expectTexts('$0.00 of $5.00', '#pets');
  });

  it('requires a limit', async () => {
    await openBudgets();

    await pressControls('New budget', 'Save');

    await expectTexts('Enter an amount above zero');
  });

  it('requires a tag when the whole book has a budget', async () => {
    await openBudgets({ budgets: [buildBudget({ tagName: null })] });

    await pressControls('New budget', '5', 'Save');

    await expectTexts('Choose a tag');
  });

  it('suggests only tags without a budget', async () => {
    await openBudgets({
      entries: [buildEntry({ tagNames: ['coffee', 'work'] })],
      budgets: [buildBudget({ tagName: 'coffee' })],
    });

    await pressControls('New budget', 'Choose a tag');

    expect(await screen.findByText('#work')).toBeOnTheScreen();
    expect(screen.queryByText('#coffee')).not.toBeOnTheScreen();
  });

  it('rejects a second budget for one tag', async () => {
    await openBudgets(buildCoffeeLedger());
    await pressControls('New budget', '5');

    await pickTag('coffee');
    await pressControl('Save');

    await expectTexts('#coffee already has a budget');
  });

  it('edits a limit', async () => {
    await openBudgets(buildCoffeeLedger());

    await pressControls(/#coffee/, '8', '0', 'Save');

    await expectTexts('$47.15 of $80.00');
  });

  it('deletes a budget after confirmation', async () => {
    await openBudgets(buildCoffeeLedger());
    await pressControls(/#coffee/, 'Delete');
    await screen.findByText('Delete this budget?');

    await pressControl('Delete');

    await expectTexts('No budgets yet');
  });

  it('keeps the limit when the write fails', async () => {
    const { connection } = await openBudgets();
    failStatements(connection, /INSERT INTO budget/);

    await pressControls('New budget', '5', 'Save');

    await expectTexts('Could not save the change');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$5');
  });

  it('asks before discarding a typed limit', async () => {
    await openBudgets();

    await pressControls('New budget', '5', 'Close');

    await expectTexts('Discard changes?');
  });
});

describe('pills on Home', () => {
  it('open Budgets', async () => {
    await renderApp({ context: await createPlanContext(buildCoffeeLedger()) });

    await pressControl('Budget: #coffee, $7.85 left');

    await expectTexts('$47.15 of $55.00');
  });

  it('are removed with the last budget', async () => {
    await renderApp({ context: await createPlanContext(buildCoffeeLedger()) });
    await pressControls(/^Budget:/, /#coffee/, 'Delete', 'Delete');
    await screen.findByText('No budgets yet');

    await pressControl('Back');

    await waitFor(() =>
      expect(
        screen.queryByRole('button', { name: /^Budget:/ }),
      ).not.toBeOnTheScreen(),
    );
  });
});
