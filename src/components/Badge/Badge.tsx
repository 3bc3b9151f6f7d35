import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTint, type TintName } from '../../styles/tagColors';
import { useTheme } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { styles } from './styles';

interface BadgeProps {
  label: string;
  tint: TintName;
  icon?: IconName;
}

/** A 20-high pill that is not interactive. */
export function Badge({ label, tint, icon }: BadgeProps): ReactElement {
  const { background, text } = getTint(useTheme(), tint);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} tint={tint} />}
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}
