import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPasscode } from '../../hooks/usePasscode';
import { PASSCODE_LENGTH } from '../../services/lock/constants';
import { PasscodePrompt } from './PasscodePrompt';

interface NewPasscodeStepProps {
  onSaved: () => void;
  onClose?: () => void;
}

/** Asks for a passcode twice, then stores it and turns the lock on. */
export function NewPasscodeStep({
  onSaved,
  onClose,
}: NewPasscodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: setPasscode } = useSetPasscode();
  const [firstPasscode, setFirstPasscode] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function restartWithError(message: string): false {
    setFirstPasscode(null);
    setError(message);
    return false;
  }

  async function submitPasscode(passcode: string): Promise<boolean> {
    if (firstPasscode === null) {
      setFirstPasscode(passcode);
      setError(undefined);
      return true;
    }
    if (passcode !== firstPasscode) {
      return restartWithError(t('lock.mismatch'));
    }
    try {
      await setPasscode(passcode);
    } catch {
      return restartWithError(t('lock.saveError'));
    }
    onSaved();
    return true;
  }

  const phase = firstPasscode === null ? 'choose' : 'repeat';
  return (
    <PasscodePrompt
      title={t(`lock.${phase}.title`)}
      hint={t(`lock.${phase}.hint`, { length: PASSCODE_LENGTH })}
      error={error}
      footnote={t('lock.noRecovery')}
      onSubmit={submitPasscode}
      onClose={onClose}
    />
  );
}
