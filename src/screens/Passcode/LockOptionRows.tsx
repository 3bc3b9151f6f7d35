import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Card/Card';
import { FieldError } from '../../components/FieldError/FieldError';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ICON_ROW_INSET } from '../../components/ListRow/ListRow';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import {
  useAuthentication,
  useHasEnrolledBiometrics,
} from '../../hooks/useAuthentication';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { enableBiometrics } from '../../services/lock/authentication';
import { useStyles } from './styles';

/** The switches that apply while the lock is on, for the inside of a card. */
export function LockOptionRows(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { biometricEnabled, showWidgetAmounts } = useSettings();
  const isEnrolled = useHasEnrolledBiometrics();
  const updateSettings = useUpdateSettings();
  const registration = useAuthentication(enableBiometrics);
  const hasRegistrationFailed =
    registration.data === 'failed' || registration.data === 'unavailable';

  function switchBiometrics(isOn: boolean): void {
    if (isOn) {
      registration.mutate();
    } else {
      updateSettings.mutate({ biometricEnabled: false });
    }
  }

  return (
    <>
      {isEnrolled && (
        <>
          <SwitchRow
            title={t('lock.biometrics')}
            leading={<IconCircle icon="fingerprint" tint="cyan" />}
            isOn={biometricEnabled}
            isDisabled={registration.isPending}
            onChange={switchBiometrics}
          />
          {hasRegistrationFailed && (
            <FieldError
              message={t('lock.options.biometricsError')}
              style={styles.optionError}
            />
          )}
          <Divider inset={ICON_ROW_INSET} />
        </>
      )}
      <SwitchRow
        title={t('lock.options.widgetAmounts')}
        subtitle={t('lock.options.widgetAmountsHint')}
        leading={<IconCircle icon="eye-outline" tint="cyan" />}
        isOn={showWidgetAmounts}
        onChange={isOn => updateSettings.mutate({ showWidgetAmounts: isOn })}
      />
      <WriteErrorBanner
        error={updateSettings.error ?? registration.error}
        style={styles.optionError}
      />
    </>
  );
}
