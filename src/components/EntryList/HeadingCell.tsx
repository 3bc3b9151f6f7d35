import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useScreenMetrics } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { FittedText } from '../FittedText/FittedText';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import type { SectionHeading } from './listItems';
import { useStyles } from './styles';

export const HeadingCell = memo(function SectionHeadingCell({
  title,
  detail,
  subtotal,
}: SectionHeading): ReactElement {
  const styles = useStyles();
  const { width } = useScreenMetrics();
  return (
    <View style={styles.heading}>
      <SectionHeader
        title={title}
        detail={detail}
        trailing={
          subtotal !== undefined && (
            <FittedText
              text={subtotal}
              variant="label"
              color="onSurfaceVariant"
              maxWidth={width - 4 * size.screenMargin}
            />
          )
        }
      />
    </View>
  );
});
