import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Six weeks, so that the arrows stay in position from month to month. */
const GRID_HEIGHT = 320;

export const styles = StyleSheet.create({
  controls: { gap: spacing.xs, marginBottom: spacing.md },
  inlineControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  shortcuts: { flexDirection: 'row', gap: spacing.xs },
  shortcut: { flexGrow: 1 },
  grid: { minHeight: GRID_HEIGHT },
  // Keeps each cell 44 wide on a 320-wide screen.
  fullWidthGrid: { marginHorizontal: -10 },
});
