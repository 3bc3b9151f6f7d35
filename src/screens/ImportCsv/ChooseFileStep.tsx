import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconIllustration } from '../../components/EmptyState/IconIllustration';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { describeFileError } from './messages';
import { useStyles } from './styles';

interface ChooseFileStepProps {
  isBusy: boolean;
  error: Error | null;
  onPickFile: () => void;
}

const KNOWN_APP_NAMES = [
  'Cashew',
  'Dime',
  'Hashpenny',
  'Ivy Wallet',
  'Mint',
  'Monefy',
  'Money Lover',
  'Money Manager',
  'Spendee',
  'Toshl',
  'Wallet',
  'YNAB',
];

export function ChooseFileStep({
  isBusy,
  error,
  onPickFile,
}: ChooseFileStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const footer = (
    <>
      {error && <Banner tone="error" {...describeFileError(t, error)} />}
      <Button
        label={t('csvImport.chooseFile')}
        icon="folder-open-outline"
        isBusy={isBusy}
        onPress={onPickFile}
      />
    </>
  );
  return (
    <StackScreen title={t('settings.importCsv')} footer={footer}>
      <EmptyState
        illustration={
          <IconIllustration icon="file-delimited-outline" tint="green" />
        }
        title={t('csvImport.introTitle')}
        hint={t('csvImport.introHint')}
      />
      <SectionHeader title={t('csvImport.knownApps')} />
      <Card style={styles.appList}>
        {KNOWN_APP_NAMES.map(name => (
          <AppText key={name} variant="label" style={styles.appName}>
            {name}
          </AppText>
        ))}
      </Card>
    </StackScreen>
  );
}
