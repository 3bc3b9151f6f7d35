export function BudgetsScreen(): null {
  return null;
}
