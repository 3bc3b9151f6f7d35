import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AmountKey, Operator } from '../../domain/amountExpression';
import { useFormatter } from '../../hooks/useFormatter';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { useStyles } from './styles';

/** A long press on Backspace sends "clear". */
export type VisibleKey = Exclude<AmountKey, 'clear'>;

interface KeypadKeyProps {
  amountKey: VisibleKey;
  onPress: (key: AmountKey) => void;
}

const OPERATOR_KEYS = {
  '÷': { icon: 'division', labelKey: 'editor.keys.divide' },
  '×': { icon: 'close', labelKey: 'editor.keys.multiply' },
  '−': { icon: 'minus', labelKey: 'editor.keys.minus' },
  '+': { icon: 'plus', labelKey: 'editor.keys.plus' },
} as const;

function isOperator(key: VisibleKey): key is Operator {
  return key in OPERATOR_KEYS;
}

export function KeypadKey({
  amountKey,
  onPress,
}: KeypadKeyProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const styles = useStyles();

  if (isOperator(amountKey)) {
    const { icon, labelKey } = OPERATOR_KEYS[amountKey];
    return (
      <ScalePressable
        aria-label={t(labelKey)}
        onPress={() => onPress(amountKey)}
        style={[styles.key, styles.operatorKey]}>
        <Icon name={icon} color="accent" />
      </ScalePressable>
    );
  }
  if (amountKey === 'backspace') {
    return (
      <ScalePressable
        aria-label={t('editor.keys.backspace')}
        accessibilityActions={[
          { name: 'clear', label: t('editor.keys.clear') },
        ]}
        onAccessibilityAction={() => onPress('clear')}
        onPress={() => onPress(amountKey)}
        onLongPress={() => onPress('clear')}
        style={[styles.key, styles.numberKey]}>
        <Icon name="backspace-outline" size={size.iconLarge} />
      </ScalePressable>
    );
  }
  const isSeparator = amountKey === '.';
  return (
    <ScalePressable
      aria-label={isSeparator ? t('editor.keys.decimalSeparator') : amountKey}
      onPress={() => onPress(amountKey)}
      style={[styles.key, styles.numberKey]}>
      <AppText
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.keyLabel}>
        {isSeparator ? decimalSeparator : amountKey}
      </AppText>
    </ScalePressable>
  );
}
