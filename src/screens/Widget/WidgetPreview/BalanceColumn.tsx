import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FittedText } from '../../../components/FittedText/FittedText';
import { useToday } from '../../../hooks/useToday';
import type { WidgetSnapshot } from '../../../platform/widget';
import { getWidgetMonth } from '../../../services/widget/widgetSnapshot';
import { useStyles } from './styles';
import { WidgetText } from './WidgetText';

interface BalanceColumnProps {
  snapshot: WidgetSnapshot;
  /** Drawn to the right of the book name. */
  corner: ReactNode;
}

export function BalanceColumn({
  snapshot,
  corner,
}: BalanceColumnProps): ReactElement {
  const styles = useStyles();
  const { balance, balanceFraction, balanceLabel } = getWidgetMonth(
    snapshot,
    useToday(),
  );
  return (
    <View style={styles.balanceColumn}>
      <View style={styles.bookRow}>
        <View style={styles.fill}>
          <WidgetText
            variant="bodyStrong"
            color="textOnHeader"
            style={styles.bold}>
            {snapshot.bookName}
          </WidgetText>
          <WidgetText>{snapshot.currency}</WidgetText>
        </View>
        {corner}
      </View>
      <WidgetText>{balanceLabel}</WidgetText>
      <FittedText
        text={balance.slice(0, balance.length - balanceFraction.length)}
        smallText={balanceFraction}
        variant="titleLarge"
        color="textOnHeader"
        maxWidth="fill"
        maxFontSizeMultiplier={1}
      />
    </View>
  );
}
