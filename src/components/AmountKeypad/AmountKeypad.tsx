import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { AmountKey } from '../../domain/amountExpression';
import { getFractionDigits } from '../../domain/currencies';
import { usePlatform } from '../../hooks/useServiceContext';
import { KeypadKey, type VisibleKey } from './KeypadKey';
import { useStyles } from './styles';

interface AmountKeypadProps {
  currency: string;
  /** With a stable function, a key press does not re-render the keypad. */
  onKeyPress: (key: AmountKey) => void;
  isCompact?: boolean;
}

function getKeyRows(currency: string): VisibleKey[][] {
  return [
    ['7', '8', '9', '÷'],
    ['4', '5', '6', '×'],
    ['1', '2', '3', '−'],
    [getFractionDigits(currency) === 0 ? '00' : '.', '0', 'backspace', '+'],
  ];
}

export const AmountKeypad = memo(function AmountKeypadGrid({
  currency,
  onKeyPress,
  isCompact = false,
}: AmountKeypadProps): ReactElement {
  const styles = useStyles();
  const { device } = usePlatform();

  function pressKey(key: AmountKey): void {
    device.triggerHaptic();
    onKeyPress(key);
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      {getKeyRows(currency).map((keys, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, isCompact && styles.compactRow]}>
          {keys.map(key => (
            <KeypadKey key={key} amountKey={key} onPress={pressKey} />
          ))}
        </View>
      ))}
    </View>
  );
});
