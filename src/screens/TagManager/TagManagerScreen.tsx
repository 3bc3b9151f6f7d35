export function TagManagerScreen(): null {
  return null;
}
