import { StyleSheet } from 'react-native';
import { size } from '../../styles/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerLayer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  // A drag that starts on the header reaches the scroll view behind it.
  passThrough: { pointerEvents: 'box-none' },
  collapsedTitle: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  contentClip: { overflow: 'hidden' },
});
