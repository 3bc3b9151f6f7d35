import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAuthenticationError } from '../../platform/security';
import { CurrentPasscodeStep } from '../Passcode/CurrentPasscodeStep';
import { useBiometricUnlock } from './useBiometricUnlock';

interface UnlockPromptProps {
  canPromptBiometrics: boolean;
  onUnlock: () => void;
}

export function UnlockPrompt({
  canPromptBiometrics,
  onUnlock,
}: UnlockPromptProps): ReactElement {
  const { t } = useTranslation();
  const { result, promptBiometrics } = useBiometricUnlock(
    canPromptBiometrics,
    onUnlock,
  );
  return (
    <CurrentPasscodeStep
      title={t('lock.unlock.title')}
      hint={t('lock.unlock.hint')}
      error={
        isAuthenticationError(result) ? t(`lock.unlock.${result}`) : undefined
      }
      onVerified={onUnlock}
      onBiometricsPress={promptBiometrics}
    />
  );
}
