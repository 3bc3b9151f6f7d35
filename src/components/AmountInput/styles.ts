import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

const CARET_WIDTH = 2;

/** How far the caret reaches beyond the text. */
export const CARET_EXTENT = spacing.xs + CARET_WIDTH;

export const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  caretSpacer: { marginLeft: CARET_EXTENT, opacity: 0 },
  caret: { width: CARET_WIDTH, marginLeft: spacing.xs, borderRadius: 1 },
  // The font's own line is taller than the design's line height.
  input: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: '100%',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
