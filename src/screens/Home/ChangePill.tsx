import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import type { EntryType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../styles/theme';
import { useStyles } from './styles';

interface ChangePillProps {
  type: EntryType;
  ratio: number;
}

const MAX_DISPLAYED_RATIO = 9.99;

function getChangeColor(type: EntryType, ratio: number): ColorName {
  if (Math.round(Math.abs(ratio) * 100) === 0) {
    return 'onSurfaceVariant';
  }
  const raisesBalance = type === 'income' ? ratio > 0 : ratio < 0;
  return raisesBalance ? 'income' : 'expense';
}

export function ChangePill({ type, ratio }: ChangePillProps): ReactElement {
  const styles = useStyles();
  const { formatPercent, formatSignedPercent } = useFormatter();
  return (
    <View style={styles.changePill}>
      <AppText variant="captionStrong" color={getChangeColor(type, ratio)}>
        {ratio > MAX_DISPLAYED_RATIO
          ? `>${formatPercent(MAX_DISPLAYED_RATIO)}`
          : formatSignedPercent(ratio)}
      </AppText>
    </View>
  );
}
