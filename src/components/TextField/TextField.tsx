import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { useStyles } from './styles';
import { useStableDefaultValue } from './useStableDefaultValue';

/**
 * `value` and `maxLength` are omitted because both break Korean and Japanese
 * composition on iOS. Pass the current text as `defaultValue`.
 */
export interface AppTextInputProps extends Omit<
  TextInputProps,
  'value' | 'maxLength'
> {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

/** An unframed text input in the app's type and colours. */
export function AppTextInput({
  label,
  style,
  defaultValue,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const stableDefaultValue = useStableDefaultValue(defaultValue);
  return (
    <TextInput
      aria-label={label}
      defaultValue={stableDefaultValue}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

interface TextFieldProps extends AppTextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  /** True on a book gradient. */
  isOnHeader?: boolean;
  fieldStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  icon,
  trailing,
  hasError,
  isOnHeader,
  fieldStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        isOnHeader && styles.headerField,
        isFocused && styles.focusedField,
        hasError && styles.invalidField,
        fieldStyle,
      ]}>
      {icon && <Icon name={icon} color="onSurfaceVariant" />}
      <AppTextInput
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
