import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useScreenMetrics } from '../../styles/layout';
import { estimateTextWidth } from '../../styles/textWidth';
import { typography } from '../../styles/tokens';
import { AppText, type AppTextProps } from '../AppText/AppText';
import { styles } from './styles';

export interface FittedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** Follows `text` in a smaller size. */
  smallText?: string;
  /** A width in points, or "fill" to stretch across a column and measure it. */
  maxWidth: number | 'fill';
}

const SMALL_TEXT_RATIO = 2 / 3;

/** One line of figures that shrinks to `maxWidth` instead of truncating. */
export function FittedText({
  text,
  smallText = '',
  maxWidth,
  variant = 'body',
  maxFontSizeMultiplier,
  style,
  ...textProps
}: FittedTextProps): ReactElement {
  const { fontScale, width: screenWidth } = useScreenMetrics();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const { fontSize, lineHeight, letterSpacing } = typography[variant];

  const availableWidth =
    maxWidth === 'fill' ? measuredWidth || screenWidth : maxWidth;
  const naturalWidth =
    estimateTextWidth(text, fontSize) +
    estimateTextWidth(smallText, fontSize * SMALL_TEXT_RATIO);
  const scale = Math.min(
    fontScale,
    maxFontSizeMultiplier ?? Infinity,
    availableWidth / naturalWidth,
  );
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * Math.max(scale, 1),
    letterSpacing: letterSpacing * scale,
  };

  const line = (
    <AppText
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={[scaledStyle, style]}>
      {text}
      {smallText !== '' && (
        <Text style={{ fontSize: scaledStyle.fontSize * SMALL_TEXT_RATIO }}>
          {smallText}
        </Text>
      )}
    </AppText>
  );
  if (maxWidth !== 'fill') {
    return line;
  }
  return (
    <View
      style={styles.fill}
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
      {line}
    </View>
  );
}
