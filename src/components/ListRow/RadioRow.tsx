import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useStyles } from './styles';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'leading' | 'isDisabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  isSelected,
  ...rowProps
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      trailing={
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && <Icon name="check" size={16} color="onPrimary" />}
        </View>
      }
    />
  );
}
