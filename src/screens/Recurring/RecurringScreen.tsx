export function RecurringScreen(): null {
  return null;
}
