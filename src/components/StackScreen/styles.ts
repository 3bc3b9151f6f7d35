import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: size.screenMargin,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: size.screenMargin,
  },
});
