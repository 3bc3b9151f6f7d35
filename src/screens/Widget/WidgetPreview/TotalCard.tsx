import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedText } from '../../../components/FittedText/FittedText';
import { Icon } from '../../../components/Icon/Icon';
import type { EntryType } from '../../../domain/types';
import { useStyles } from './styles';
import { WidgetText } from './WidgetText';

interface TotalCardProps {
  type: EntryType;
  label: string;
  amount: string;
}

export function TotalCard({
  type,
  label,
  amount,
}: TotalCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.totalCard}>
      <View style={styles.totalHeader}>
        <View style={[styles.typeCircle, styles[type]]}>
          <Icon
            name={type === 'income' ? 'arrow-bottom-left' : 'arrow-top-right'}
            size={15}
            color={type}
          />
        </View>
        <WidgetText color="onSurfaceVariant">{label}</WidgetText>
      </View>
      <FittedText
        text={amount}
        variant="headline"
        maxWidth="fill"
        maxFontSizeMultiplier={1}
        style={styles.bold}
      />
    </View>
  );
}
