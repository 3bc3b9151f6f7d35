import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon, type IconName } from '../../components/Icon/Icon';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import type { TabParamList } from '../types';
import { useStyles } from './styles';

const TAB_ICONS: Record<
  keyof TabParamList,
  [filled: IconName, outlined: IconName]
> = {
  Home: ['home-variant', 'home-variant-outline'],
  Calendar: ['calendar-month', 'calendar-month-outline'],
  Ranking: ['chart-box', 'chart-box-outline'],
  Search: ['magnify', 'magnify'],
  Settings: ['cog', 'cog-outline'],
};

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [filledIcon, outlinedIcon] = TAB_ICONS[name];
  const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
  return (
    <ScalePressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? filledIcon : outlinedIcon} color={color} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </ScalePressable>
  );
}
