import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useHasEnrolledBiometrics } from '../../hooks/useAuthentication';
import { useSettings } from '../../hooks/useSettings';
import { BiometricsRow } from '../Passcode/BiometricsRow';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockEnabled } = useSettings();
  const isEnrolled = useHasEnrolledBiometrics();
  return (
    <RowGroup title={t('settings.security')}>
      <SwitchRow
        title={t('settings.lock')}
        leading={<IconCircle icon="lock-outline" tint="cyan" />}
        isOn={lockEnabled}
        onChange={isOn =>
          navigation.navigate('Passcode', { mode: isOn ? 'enable' : 'disable' })
        }
      />
      <ListRow
        title={t(lockEnabled ? 'lock.change.title' : 'settings.setPasscode')}
        leading={<IconCircle icon="dialpad" tint="cyan" />}
        onPress={() =>
          navigation.navigate('Passcode', {
            mode: lockEnabled ? 'change' : 'enable',
          })
        }
      />
      {lockEnabled && isEnrolled && <BiometricsRow />}
    </RowGroup>
  );
}
