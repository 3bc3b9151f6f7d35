import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PASSCODE_LENGTH } from '../../services/lock/constants';
import { useStyles } from './styles';

export function PasscodeDots({
  digitCount,
}: {
  digitCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.progress', { digitCount, length: PASSCODE_LENGTH })}
      style={[styles.indicator, styles.dots]}>
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filledDot]}
        />
      ))}
    </View>
  );
}
