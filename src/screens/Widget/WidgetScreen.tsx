export function WidgetScreen(): null {
  return null;
}
