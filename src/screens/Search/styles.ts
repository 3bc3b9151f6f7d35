import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  suggestionRow: { flexGrow: 0, flexShrink: 0, marginTop: spacing.sm },
  suggestions: { gap: spacing.sm, paddingHorizontal: size.screenMargin },
  tagCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
