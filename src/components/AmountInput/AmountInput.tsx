import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import type {
  AmountExpression,
  AmountKey,
} from '../../domain/amountExpression';
import { getKeysForTextEdit } from '../../domain/amountTextEdit';
import type { EntryType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenMetrics } from '../../styles/layout';
import { estimateTextWidth } from '../../styles/textWidth';
import { useTheme } from '../../styles/theme';
import { typography } from '../../styles/tokens';
import { getMaskedAmount } from './amountDisplay';
import { CARET_EXTENT, styles } from './styles';

interface AmountInputProps {
  expression: AmountExpression;
  currency: string;
  /** Called once per key, in order, for a hardware keyboard or a paste. */
  onKeyPress: (key: AmountKey) => void;
  /** Adds the sign of this type to an amount above zero. */
  type?: EntryType;
  variant?: 'amountInput' | 'display' | 'titleLarge';
  /** True on a book gradient. */
  isOnHeader?: boolean;
}

/** The field that `AmountKeypad` types into. It shrinks to its parent. */
export function AmountInput({
  expression,
  currency,
  onKeyPress,
  type,
  variant = 'amountInput',
  isOnHeader = false,
}: AmountInputProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(useScreenMetrics().width);
  const { mask, value, text } = getMaskedAmount(
    formatter,
    expression,
    currency,
    type,
  );

  const { fontFamily, fontSize, letterSpacing, lineHeight } =
    typography[variant];
  const availableWidth = Math.max(width - 2 * CARET_EXTENT, 1);
  const scale = Math.min(1, availableWidth / estimateTextWidth(text, fontSize));
  const textStyle = {
    fontFamily,
    fontSize: fontSize * scale,
    letterSpacing: letterSpacing * scale,
    color: isOnHeader ? colors.textOnHeader : colors.onSurface,
  };
  const caretStyle = {
    height: textStyle.fontSize * 0.8,
    backgroundColor: isOnHeader ? colors.textOnHeader : colors.accent,
  };

  function applyTextEdit(newText: string): void {
    getKeysForTextEdit(text, newText, formatter.decimalSeparator).forEach(key =>
      onKeyPress(key),
    );
  }

  // The keypad types without focusing the field, so the native caret would not
  // show. An invisible copy of the text positions a drawn one.
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height: lineHeight }]}>
      <Text
        aria-hidden
        allowFontScaling={false}
        numberOfLines={1}
        style={[textStyle, styles.caretSpacer]}>
        {text}
      </Text>
      <View style={[styles.caret, caretStyle]} />
      <MaskInput
        aria-label={t('editor.amount')}
        mask={mask}
        value={value}
        placeholder=""
        onChange={event => applyTextEdit(event.nativeEvent.text)}
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={false}
        caretHidden
        style={[styles.input, textStyle]}
      />
    </View>
  );
}
