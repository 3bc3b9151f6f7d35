import { getHeatLevels } from './heatLevels';

function getLevels(expenses) {
  const dayTotals = expenses.map((expenseMinor, index) => ({
    date: `2026-10-0${index + 1}`,
    expenseMinor,
  }));
  const levels = getHeatLevels(dayTotals);
  return dayTotals.map(({ date }) => levels.get(date));
}

it('spreads days over four levels despite an outlier', () => {
  expect(getLevels([100000, 10, 30, 20])).toEqual([3, 0, 2, 1]);
});

it('gives equal expenses the same level', () => {
  expect(getLevels([5, 5, 9, 9])).toEqual([1, 1, 3, 3]);
});

it('gives no level to a day without spending', () => {
  expect(getLevels([0, 10])).toEqual([undefined, 3]);
});
