export function ImportCsvScreen(): null {
  return null;
}
