import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ICON_ROW_INSET } from '../../components/ListRow/ListRow';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useHasEnrolledBiometrics } from '../../hooks/useAuthentication';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { BiometricsRow } from './BiometricsRow';
import { useStyles } from './styles';

/** The last step of turning the lock on. */
export function LockOptionsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEnrolled = useHasEnrolledBiometrics();
  const { showWidgetAmounts } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <BottomSheet
      title={t('lock.options.title')}
      onClose={onClose}
      footer={
        <>
          <WriteErrorBanner error={updateSettings.error} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }>
      <AppText
        variant="paragraph"
        color="onSurfaceVariant"
        style={styles.optionsHint}>
        {t('lock.options.hint')}
      </AppText>
      <Card isOutlined dividerInset={ICON_ROW_INSET}>
        {isEnrolled && <BiometricsRow />}
        <SwitchRow
          title={t('widget.showAmounts')}
          subtitle={t('widget.showAmountsHint')}
          leading={<IconCircle icon="eye-outline" tint="cyan" />}
          isOn={showWidgetAmounts}
          onChange={isOn => updateSettings.mutate({ showWidgetAmounts: isOn })}
        />
      </Card>
    </BottomSheet>
  );
}
