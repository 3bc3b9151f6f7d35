import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTint, type TintName } from '../../styles/tagColors';
import { useTheme } from '../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { styles } from './styles';

interface IconCircleProps {
  tint: TintName;
  icon?: IconName;
  /** Shown when there is no `icon`. */
  character?: string;
  diameter?: number;
}

const ICON_RATIO = 0.55;
const CHARACTER_RATIO = 0.42;

export function IconCircle({
  tint,
  icon,
  character,
  diameter = 32,
}: IconCircleProps): ReactElement {
  const { background, text } = getTint(useTheme(), tint);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: background },
      ]}>
      {icon ? (
        <Icon
          name={icon}
          size={Math.round(diameter * ICON_RATIO)}
          tint={tint}
        />
      ) : (
        <AppText
          variant="amountLarge"
          allowFontScaling={false}
          style={{
            color: text,
            fontSize: Math.round(diameter * CHARACTER_RATIO),
          }}>
          {character}
        </AppText>
      )}
    </View>
  );
}
