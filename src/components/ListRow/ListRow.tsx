import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useScreenMetrics } from '../../styles/layout';
import type { ColorName } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/** The divider insets of a card of rows with and without a leading circle. */
export const ICON_ROW_INSET = 58;
export const TEXT_ROW_INSET = 16;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  valueColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  valueColor = 'onSurfaceVariant',
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="onSurfaceVariant" />,
  isDisabled,
  role = 'button',
  isChecked,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useScreenMetrics();
  const valueText = value !== undefined && (
    <AppText
      variant="label"
      color={valueColor}
      style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.texts}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}>
      {content}
    </Pressable>
  );
}
