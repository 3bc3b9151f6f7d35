import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenMetrics } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { IconCircle } from '../IconCircle/IconCircle';
import { styles } from './styles';

interface CsvFileCardProps {
  fileName: string;
  detail: string;
  /** Moves below the name on a narrow screen and with large text. */
  control?: ReactNode;
}

export function CsvFileCard({
  fileName,
  detail,
  control,
}: CsvFileCardProps): ReactElement {
  const { isLargeText, isNarrow } = useScreenMetrics();
  const isStacked = isLargeText || isNarrow;
  return (
    <Card style={styles.card}>
      <IconCircle
        icon="file-delimited-outline"
        tint="green"
        diameter={size.tagAvatarDiameter}
      />
      <View style={styles.texts}>
        <AppText numberOfLines={2}>{fileName}</AppText>
        <AppText variant="footnote" color="onSurfaceVariant">
          {detail}
        </AppText>
        {control && isStacked && (
          <View style={styles.stackedControl}>{control}</View>
        )}
      </View>
      {control && !isStacked && (
        <View style={styles.sideControl}>{control}</View>
      )}
    </Card>
  );
}
