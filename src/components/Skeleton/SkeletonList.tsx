import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../Card/Card';
import { SkeletonFade } from './SkeletonFade';
import { useStyles } from './styles';

/** The loading state of a section of rows. */
export function SkeletonList({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SkeletonFade
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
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
