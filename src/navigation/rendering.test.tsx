import { screen } from '@testing-library/react-native';
import { buildEntry } from '../../test/builders';
import { openNewEntry, saveAndClose, typeAmount } from '../../test/entryEditor';
import { pressControl, renderApp } from '../../test/renderApp';
import { EntryList } from '../components/EntryList/EntryList';

const RANKING_SQL_PATTERN = /AS totalMinor/;

async function renderHome() {
  const context = await renderApp({ entries: [buildEntry({ note: 'Tea' })] });
  await screen.findByText('Tea');
  await screen.findByLabelText('October balance, −$10.00');
  return context;
}

/** Every render of `EntryList` gives its child a new props object. */
function trackListRenders() {
  const getChildProps = () =>
    screen.UNSAFE_getByType(EntryList).children[0].props;
  const initialProps = getChildProps();
  return { hasRendered: () => getChildProps() !== initialProps };
}

it('re-renders the list on Save, but not on "+" or a keypad press', async () => {
  await renderHome();
  const list = trackListRenders();

  await openNewEntry();
  await typeAmount('12+3');
  expect(list.hasRendered()).toBe(false);

  await saveAndClose();
  expect(list.hasRendered()).toBe(true);
});

it("does not re-render another day's row on Save", async () => {
  await renderApp({
    entries: [buildEntry({ date: '2026-10-03', note: 'Tea' })],
  });
  const initialProps = (await screen.findByText('Tea')).props;

  await openNewEntry();
  await typeAmount('5');
  await saveAndClose();
  await screen.findByText('Today');

  expect(screen.getByText('Tea').props).toBe(initialProps);
});

it('does not re-render a hidden tab on a month change', async () => {
  await renderHome();
  await pressControl('Ranking', 'tab');
  await screen.findByText('Top 5 tags');
  const list = trackListRenders();

  await pressControl('Previous month');
  await screen.findByText('No spending recorded');

  expect(list.hasRendered()).toBe(false);
});

it('refetches a hidden tab after a write only once it is shown', async () => {
  const { connection } = await renderHome();
  await pressControl('Ranking', 'tab');
  await screen.findByText('Top 5 tags');
  await pressControl('Home', 'tab');
  const execute = jest.spyOn(connection, 'execute');
  const hasQueriedRanking = () =>
    execute.mock.calls.some(([sql]) => RANKING_SQL_PATTERN.test(String(sql)));

  await openNewEntry();
  await typeAmount('5');
  await saveAndClose();
  await screen.findByLabelText('October balance, −$15.00');
  expect(hasQueriedRanking()).toBe(false);

  await pressControl('Ranking', 'tab');
  await screen.findByRole('button', { name: /\(untagged\), −\$15.00/ });
  expect(hasQueriedRanking()).toBe(true);
});
