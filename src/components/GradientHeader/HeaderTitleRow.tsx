import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { styles } from './styles';

interface HeaderTitleRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderTitleRow({
  title,
  subtitle,
  leading,
  trailing,
}: HeaderTitleRowProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      {leading}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          color="textOnHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="label"
            color="textOnHeaderSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
