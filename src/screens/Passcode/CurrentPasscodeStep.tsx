import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyPasscode } from '../../hooks/usePasscode';
import { ATTEMPTS_PER_LOCKOUT } from '../../services/lock/constants';
import { useAppSelector } from '../../store/hooks';
import { PasscodePrompt, type PasscodePromptProps } from './PasscodePrompt';

interface CurrentPasscodeStepProps extends Omit<
  PasscodePromptProps,
  'onSubmit' | 'lockoutSeconds'
> {
  onVerified: () => void;
}

/** Asks for the stored passcode. Every use shares one attempt count. */
export function CurrentPasscodeStep({
  onVerified,
  title,
  hint,
  error,
  ...promptProps
}: CurrentPasscodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: verifyPasscode } = useVerifyPasscode();
  const lockoutSeconds = useAppSelector(state => state.lock.lockoutSeconds);
  const [attemptError, setAttemptError] = useState<string>();

  async function submitPasscode(passcode: string): Promise<boolean> {
    try {
      const result = await verifyPasscode(passcode);
      setAttemptError(
        result.status === 'wrong'
          ? t('lock.wrongPasscode', { count: result.remainingAttempts })
          : undefined,
      );
      if (result.status === 'correct') {
        onVerified();
      }
      return result.status === 'correct';
    } catch {
      setAttemptError(t('lock.verifyError'));
      return false;
    }
  }

  const texts =
    lockoutSeconds > 0
      ? {
          title: t('lock.lockout.title'),
          hint: t('lock.lockout.hint', { attempts: ATTEMPTS_PER_LOCKOUT }),
        }
      : { title, hint, error: attemptError ?? error };
  return (
    <PasscodePrompt
      {...promptProps}
      {...texts}
      lockoutSeconds={lockoutSeconds}
      onSubmit={submitPasscode}
    />
  );
}
