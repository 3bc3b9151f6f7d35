import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme, type ColorName } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { styles } from './styles';

const TONES = {
  error: {
    icon: 'alert-circle-outline',
    color: 'expense',
    background: 'expenseBackground',
  },
  warning: {
    icon: 'alert-outline',
    color: 'warning',
    background: 'warningBackground',
  },
  success: {
    icon: 'check-circle-outline',
    color: 'income',
    background: 'incomeBackground',
  },
  info: {
    icon: 'information-outline',
    color: 'accent',
    background: 'accentBackground',
  },
} satisfies Record<
  string,
  { icon: IconName; color: ColorName; background: ColorName }
>;

export interface BannerProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  /** Replaces the icon of `tone`. */
  icon?: IconName;
  /** Makes the banner a button with a chevron. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONES[tone].icon,
  onPress,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  const { color, background } = TONES[tone];
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors[background] },
    style,
  ];
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="footnote" color={color}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="alert" style={bannerStyle}>
        {content}
      </View>
    );
  }
  return (
    <ScalePressable onPress={() => onPress()} style={bannerStyle}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-right" color={color} />
      </View>
    </ScalePressable>
  );
}
