import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import type { IconName } from '../../components/Icon/Icon';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { useScreenMetrics } from '../../styles/layout';
import type { TintName } from '../../styles/tagColors';
import { useStyles } from './styles';

interface SettingsTileProps {
  icon: IconName;
  tint: TintName;
  title: string;
  /** Undefined while loading. */
  detail: string | undefined;
  onPress: () => void;
}

export function SettingsTile({
  icon,
  tint,
  title,
  detail,
  onPress,
}: SettingsTileProps): ReactElement {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useScreenMetrics();
  return (
    <ScalePressable
      onPress={() => onPress()}
      style={[
        styles.tile,
        isLargeText ? styles.stackedTile : styles.columnTile,
        isNarrow && styles.narrowTile,
      ]}>
      <IconCircle icon={icon} tint={tint} />
      <View style={styles.tileTexts}>
        <AppText variant={isNarrow ? 'captionStrong' : 'labelStrong'}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.tileDetail}>
          {detail}
        </AppText>
      </View>
    </ScalePressable>
  );
}
