export function ExportCsvScreen(): null {
  return null;
}
