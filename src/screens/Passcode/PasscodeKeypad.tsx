import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon, type IconName } from '../../components/Icon/Icon';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { useStyles } from './styles';
import { usePasscodeMetrics } from './usePasscodeMetrics';

interface PasscodeKeypadProps {
  isDisabled: boolean;
  onDigitPress: (digit: string) => void;
  onBackspacePress: () => void;
  /** Without it, the biometrics key's position stays empty. */
  onBiometricsPress?: () => void;
}

const DIGIT_ROWS = ['123', '456', '789'];

export function PasscodeKeypad({
  isDisabled,
  onDigitPress,
  onBackspacePress,
  onBiometricsPress,
}: PasscodeKeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { keyDiameter, keyRowGap } = usePasscodeMetrics();
  const keyStyle = [styles.key, { width: keyDiameter }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <ScalePressable
        key={digit}
        disabled={isDisabled}
        onPress={() => onDigitPress(digit)}
        style={[
          keyStyle,
          isDisabled ? styles.disabledDigitKey : styles.digitKey,
        ]}>
        <AppText
          color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.digit}>
          {digit}
        </AppText>
      </ScalePressable>
    );
  }

  function renderIconKey(
    icon: IconName,
    label: string,
    onPress: () => void,
  ): ReactElement {
    return (
      <ScalePressable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={keyStyle}>
        <Icon
          name={icon}
          size={30}
          color={isDisabled ? 'controlBorder' : 'onSurface'}
        />
      </ScalePressable>
    );
  }

  return (
    <View style={{ gap: keyRowGap }}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.keyRow}>
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View style={styles.keyRow}>
        {onBiometricsPress ? (
          renderIconKey('fingerprint', t('lock.biometrics'), onBiometricsPress)
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey('0')}
        {renderIconKey(
          'backspace-outline',
          t('lock.backspace'),
          onBackspacePress,
        )}
      </View>
    </View>
  );
}
