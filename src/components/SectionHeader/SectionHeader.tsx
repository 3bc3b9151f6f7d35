import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { styles } from './styles';

interface SectionHeaderProps {
  title: string;
  /** Lighter text after the title. */
  detail?: string;
  /** Aligns with the amounts of the rows below. */
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="labelStrong">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}
