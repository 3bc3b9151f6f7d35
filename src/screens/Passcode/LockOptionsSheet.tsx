import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { LockOptionRows } from './LockOptionRows';
import { useStyles } from './styles';

/** The last step of turning the lock on. */
export function LockOptionsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <Card isOutlined>
        <LockOptionRows />
      </Card>
    </BottomSheet>
  );
}
