import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card in a virtualized list, with the screen margin. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isLast && styles.lastCell]}>
      <View
        style={[
          styles.slice,
          isFirst && styles.firstSlice,
          isLast && styles.lastSlice,
        ]}>
        {children}
      </View>
    </View>
  );
}
