export function EntryEditor(): null {
  return null;
}
