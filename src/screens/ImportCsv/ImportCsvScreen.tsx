import { useState, type ReactElement } from 'react';
import { usePickCsvFile, type CsvFile } from '../../hooks/useCsvImport';
import { ChooseFileStep } from './ChooseFileStep';
import { ReadFileStep } from './ReadFileStep';

export function ImportCsvScreen(): ReactElement {
  const [file, setFile] = useState<CsvFile | null>(null);
  const { mutate, isPending, error } = usePickCsvFile();

  function pickFile(): void {
    mutate(undefined, pickedFile => pickedFile && setFile(pickedFile));
  }

  return file && !error ? (
    <ReadFileStep key={file.id} file={file} onPickFile={pickFile} />
  ) : (
    <ChooseFileStep isBusy={isPending} error={error} onPickFile={pickFile} />
  );
}
