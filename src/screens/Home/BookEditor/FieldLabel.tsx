import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import type { ColorName } from '../../../styles/theme';
import { useStyles } from './styles';

interface FieldLabelProps {
  label: string;
  detail?: string;
  detailColor?: ColorName;
}

export function FieldLabel({
  label,
  detail,
  detailColor = 'onSurfaceVariant',
}: FieldLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.labelRow}>
      <AppText variant="labelStrong">{label}</AppText>
      {detail !== undefined && (
        <AppText variant="label" color={detailColor}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
