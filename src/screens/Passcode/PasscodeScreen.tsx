import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../components/Notice/showNotice';
import { useDisableLock } from '../../hooks/usePasscode';
import type { RootStackParamList } from '../../navigation/types';
import { CurrentPasscodeStep } from './CurrentPasscodeStep';
import { LockOptionsSheet } from './LockOptionsSheet';
import { NewPasscodeStep } from './NewPasscodeStep';

interface FlowProps {
  onClose: () => void;
}

function EnableLockFlow({ onClose }: FlowProps): ReactElement {
  const [isSaved, setIsSaved] = useState(false);
  return (
    <>
      <NewPasscodeStep onSaved={() => setIsSaved(true)} onClose={onClose} />
      {isSaved && <LockOptionsSheet onClose={onClose} />}
    </>
  );
}

function ChangePasscodeFlow({ onClose }: FlowProps): ReactElement {
  const { t } = useTranslation();
  const [isVerified, setIsVerified] = useState(false);

  function finishFlow(): void {
    showNotice({ message: t('lock.change.notice'), icon: 'lock-outline' });
    onClose();
  }

  return isVerified ? (
    <NewPasscodeStep onSaved={finishFlow} onClose={onClose} />
  ) : (
    <CurrentPasscodeStep
      title={t('lock.change.title')}
      hint={t('lock.currentPasscodeHint')}
      onVerified={() => setIsVerified(true)}
      onClose={onClose}
    />
  );
}

function DisableLockFlow({ onClose }: FlowProps): ReactElement {
  const { t } = useTranslation();
  const disableLock = useDisableLock();

  function finishFlow(): void {
    showNotice({
      message: t('lock.disable.notice'),
      icon: 'lock-open-variant-outline',
    });
    onClose();
  }

  return (
    <CurrentPasscodeStep
      title={t('lock.disable.title')}
      hint={t('lock.currentPasscodeHint')}
      error={disableLock.isError ? t('common.errors.writeTitle') : undefined}
      onVerified={() =>
        disableLock.mutate(undefined, { onSuccess: finishFlow })
      }
      onClose={onClose}
    />
  );
}

const FLOWS = {
  enable: EnableLockFlow,
  change: ChangePasscodeFlow,
  disable: DisableLockFlow,
};

export function PasscodeScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Passcode'>): ReactElement {
  const Flow = FLOWS[route.params.mode];
  return <Flow onClose={navigation.goBack} />;
}
