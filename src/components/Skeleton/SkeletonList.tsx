import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../Card/Card';
import { SkeletonFade } from './SkeletonFade';
import { useStyles } from './styles';

interface SkeletonListProps {
  rowCount: number;
  style?: StyleProp<ViewStyle>;
}

/** The loading state of a section of rows. */
export function SkeletonList({
  rowCount,
  style,
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SkeletonFade
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}>
      <View style={[styles.bar, styles.sectionTitle]} />
      <Card dividerInset={64}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.bar, styles.avatar]} />
            <View style={styles.texts}>
              <View style={[styles.bar, styles.title]} />
              <View style={styles.bar} />
            </View>
            <View style={styles.bar} />
          </View>
        ))}
      </Card>
    </SkeletonFade>
  );
}
