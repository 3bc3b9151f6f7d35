import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { CsvFileCard } from '../../components/CsvFileCard/CsvFileCard';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useCsvTable, type CsvFile } from '../../hooks/useCsvImport';
import { CsvFileError } from '../../services/csv/file/CsvFileError';
import { DEFAULT_ENCODING } from '../../services/csv/file/readCsvFile';
import { ChoiceList } from './ChoiceList';
import { listEncodingOptions } from './encodingOptions';
import { describeFileError } from './messages';
import { OptionRow } from './OptionRow';
import { ReviewStep } from './ReviewStep';
import { useStyles } from './styles';

interface ReadFileStepProps {
  file: CsvFile;
  onPickFile: () => void;
}

/** Shows the progress or failure of reading `file`, then the review step. */
export function ReadFileStep({
  file,
  onPickFile,
}: ReadFileStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [encoding, setEncoding] = useState(DEFAULT_ENCODING);
  const { data: table, error } = useCsvTable(file, encoding);
  const fileName = file.name ?? t('csvImport.unnamedFile');
  const encodingChoice = {
    options: listEncodingOptions(t),
    selectedValue: encoding,
    onSelect: setEncoding,
  };

  if (table) {
    return (
      <ReviewStep
        key={encoding}
        fileName={fileName}
        table={table}
        encodingRow={
          <OptionRow title={t('csvImport.encoding')} {...encodingChoice} />
        }
        onPickFile={onPickFile}
      />
    );
  }
  const footer = error && (
    <Button
      label={t('csvImport.chooseAnotherFile')}
      icon="folder-open-outline"
      onPress={onPickFile}
    />
  );
  return (
    <StackScreen title={t('settings.importCsv')} footer={footer}>
      <CsvFileCard
        fileName={fileName}
        detail={error ? t('csvImport.notRead') : t('csvImport.reading')}
      />
      {error ? (
        <Banner
          tone="error"
          {...describeFileError(t, error, encoding)}
          style={styles.block}
        />
      ) : (
        <SkeletonList rowCount={4} />
      )}
      {error instanceof CsvFileError && error.reason === 'undecodable' && (
        <ChoiceList {...encodingChoice} />
      )}
    </StackScreen>
  );
}
