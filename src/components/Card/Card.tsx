import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './styles';

interface CardProps {
  children: ReactNode;
  /** Draws a divider between children, with this left inset. */
  dividerInset?: number;
  /** A border instead of a shadow, for a card on a sheet. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  dividerInset,
  isOutlined = false,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isOutlined ? styles.outline : styles.shadow, style]}>
      {dividerInset === undefined
        ? children
        : Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <Divider inset={dividerInset} />}
                {child}
              </Fragment>
            ))}
    </View>
  );
}

/** Overlaps the row above it, so rows keep their height. */
export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}
