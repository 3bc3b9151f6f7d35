import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
  fileCard: {
    alignItems: 'center',
    marginTop: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
  },
  fileTitle: { marginTop: spacing.md, textAlign: 'center' },
  fileHint: { marginTop: spacing.xxs, textAlign: 'center' },
  fileButton: { alignSelf: 'stretch', marginTop: spacing.lg },
  rowBanner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  skeletonRow: {
    height: size.listRowMinHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  listError: { gap: spacing.md, padding: spacing.md },
  footnote: { marginTop: 10, marginHorizontal: spacing.xs },
});
