import { StyleSheet } from 'react-native';
import { size, spacing } from '../../styles/tokens';

export const styles = StyleSheet.create({
  header: {
    minHeight: size.sectionHeaderHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingTop: 14,
    paddingBottom: 6,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  trailing: { marginLeft: 'auto' },
});
