import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { useStyles } from './styles';

interface CaptionLineProps {
  caption: string;
  bookColor?: string;
}

export function CaptionLine({
  caption,
  bookColor,
}: CaptionLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.captionLine}>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        style={styles.shrinkingText}>
        {caption}
      </AppText>
      {bookColor !== undefined && (
        <View style={[styles.bookDot, { backgroundColor: bookColor }]} />
      )}
    </View>
  );
}
