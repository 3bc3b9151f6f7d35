import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { AppTextInput, type AppTextInputProps } from '../TextField/TextField';
import { useStyles } from './styles';

interface ChipFieldProps extends AppTextInputProps {
  icon: IconName;
  iconColor?: ColorName;
  chips: ReactNode;
  trailing?: ReactNode;
  /** The frame: the field has no border or background of its own. */
  fieldStyle?: StyleProp<ViewStyle>;
}

/** Wrapping chips followed by an uncontrolled text input. */
export function ChipField({
  icon,
  iconColor = 'onSurfaceVariant',
  chips,
  trailing,
  fieldStyle,
  ...inputProps
}: ChipFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, fieldStyle]}>
      <View style={styles.fieldIcon}>
        <Icon name={icon} color={iconColor} />
      </View>
      <View style={styles.chips}>
        {chips}
        <AppTextInput
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          {...inputProps}
          style={styles.input}
        />
      </View>
      {trailing}
    </View>
  );
}
