import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/tokens';

export const PLOT_HEIGHT = 78;
export const BAR_GAP = 8;
export const VALUE_WIDTH = 44;
export const VALUE_HEIGHT = 17;

export const styles = StyleSheet.create({
  trend: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  total: { maxWidth: '100%', gap: spacing.xxs },
  average: { alignItems: 'flex-end', marginLeft: 'auto' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendText: { flexShrink: 1 },
  plot: { paddingTop: VALUE_HEIGHT + spacing.xs },
  columns: { flexDirection: 'row', marginHorizontal: -BAR_GAP / 2 },
  column: { flex: 1, alignItems: 'center', paddingTop: spacing.xs },
  value: { position: 'absolute', width: VALUE_WIDTH, alignItems: 'center' },
  related: { gap: spacing.xxs, paddingVertical: 10 },
  relatedTitle: { paddingHorizontal: spacing.lg },
  relatedChips: { gap: 6, paddingHorizontal: spacing.lg },
});
