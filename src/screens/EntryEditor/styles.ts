import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  form: { flex: 1 },
  inertForm: { pointerEvents: 'box-only' },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: size.screenMargin,
  },
  shortFooter: { gap: spacing.sm, paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
});
