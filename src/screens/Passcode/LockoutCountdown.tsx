import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { useStyles } from './styles';

export function LockoutCountdown({
  seconds,
}: {
  seconds: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="timer" style={[styles.indicator, styles.countdown]}>
      <Icon name="timer-outline" size={20} color="onDateTile" />
      <AppText
        variant="bodyStrong"
        color="onDateTile"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {t('lock.lockout.countdown', { seconds })}
      </AppText>
    </View>
  );
}
