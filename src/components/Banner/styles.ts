import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
  chevron: { alignSelf: 'center' },
});
