import { StyleSheet } from 'react-native';
import { size, spacing } from '../../../styles/tokens';

export const styles = StyleSheet.create({
  centeredText: { textAlign: 'center' },
  limitFooter: {
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The chips scroll to the screen's right edge.
  tagSelector: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    marginRight: -size.screenMargin,
  },
  options: { gap: spacing.sm, paddingRight: size.screenMargin },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4 },
});
