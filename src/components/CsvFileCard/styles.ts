import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, paddingVertical: spacing.xxs },
  sideControl: { maxWidth: '45%' },
  stackedControl: { alignItems: 'flex-start' },
});
