import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { LoadErrorState } from '../../../components/EmptyState/LoadErrorState';
import { SkeletonFade } from '../../../components/Skeleton/SkeletonFade';
import { useWidgetSnapshot } from '../../../hooks/useWidgetSnapshot';
import { useScreenMetrics } from '../../../styles/layout';
import { MediumWidget } from './MediumWidget';
import { SmallWidget } from './SmallWidget';
import { useStyles } from './styles';

/** Both widget sizes, drawn from the snapshot that the native widgets get. */
export function WidgetPreview(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useScreenMetrics();
  const { data: snapshot, isError, refetch } = useWidgetSnapshot();
  if (isError) {
    return <LoadErrorState onRetry={refetch} />;
  }
  return (
    <View style={styles.preview}>
      {snapshot ? (
        <MediumWidget snapshot={snapshot} />
      ) : (
        <SkeletonFade style={styles.widget} />
      )}
      <View style={isLargeText ? styles.stackedRow : styles.row}>
        {snapshot ? (
          <SmallWidget snapshot={snapshot} />
        ) : (
          <SkeletonFade style={[styles.widget, styles.smallWidget]} />
        )}
        <View style={!isLargeText && styles.fill}>
          <AppText role="heading" variant="labelStrong">
            {t('widget.addTitle')}
          </AppText>
          <AppText variant="footnote" color="onSurfaceVariant">
            {t('widget.addHint')}
          </AppText>
        </View>
      </View>
    </View>
  );
}
