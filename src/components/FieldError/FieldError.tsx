import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { styles } from './styles';

interface FieldErrorProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color="expense" />
      <AppText variant="captionStrong" color="expense" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
