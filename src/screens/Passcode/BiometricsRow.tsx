import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/FieldError/FieldError';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { isAuthenticationError } from '../../platform/security';
import { enableBiometrics } from '../../services/lock/authentication';
import { useStyles } from './styles';

export function BiometricsRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { biometricEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const registration = useAuthentication(enableBiometrics);

  function setBiometricEnabled(isOn: boolean): void {
    if (isOn) {
      registration.mutate();
    } else {
      updateSettings.mutate({ biometricEnabled: false });
    }
  }

  return (
    <>
      <SwitchRow
        title={t('lock.biometrics')}
        leading={<IconCircle icon="fingerprint" tint="cyan" />}
        isOn={biometricEnabled}
        isDisabled={registration.isPending}
        onChange={setBiometricEnabled}
      />
      {isAuthenticationError(registration.data) && (
        <FieldError
          message={t('lock.options.biometricsError')}
          style={styles.optionError}
        />
      )}
      <WriteErrorBanner
        error={updateSettings.error ?? registration.error}
        style={styles.optionError}
      />
    </>
  );
}
