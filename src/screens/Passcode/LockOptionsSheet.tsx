import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ICON_ROW_INSET } from '../../components/ListRow/ListRow';
import { useHasEnrolledBiometrics } from '../../hooks/useAuthentication';
import { WidgetAmountsRow } from '../Widget/WidgetAmountsRow';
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
  return (
    <BottomSheet
      title={t('lock.options.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <AppText
        variant="paragraph"
        color="onSurfaceVariant"
        style={styles.optionsHint}>
        {t('lock.options.hint')}
      </AppText>
      <Card isOutlined dividerInset={ICON_ROW_INSET}>
        {isEnrolled && <BiometricsRow />}
        <WidgetAmountsRow />
      </Card>
    </BottomSheet>
  );
}
