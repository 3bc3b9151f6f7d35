import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useAuthentication } from '../../hooks/useAuthentication';
import { isAuthenticationError } from '../../platform/security';
import { verifyScreenLock } from '../../services/lock/authentication';
import { NewPasscodeStep } from '../Passcode/NewPasscodeStep';
import { PasscodeLayout } from '../Passcode/PasscodeLayout';
import { styles } from './styles';

/** Asks for the phone's screen lock, then for a new passcode. */
export function PasscodeRecovery({
  onRecovered,
}: {
  onRecovered: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const verification = useAuthentication(verifyScreenLock);
  const result = verification.data;
  if (result === 'succeeded') {
    return <NewPasscodeStep onSaved={onRecovered} />;
  }
  return (
    <PasscodeLayout
      title={t('lock.recovery.title')}
      hint={t('lock.recovery.hint')}
      error={
        isAuthenticationError(result) ? t(`lock.recovery.${result}`) : undefined
      }>
      <View style={styles.recoveryActions}>
        <WriteErrorBanner error={verification.error} />
        <Button
          label={t('lock.recovery.action')}
          icon="cellphone-lock"
          isBusy={verification.isPending}
          onPress={verification.mutate}
        />
      </View>
    </PasscodeLayout>
  );
}
