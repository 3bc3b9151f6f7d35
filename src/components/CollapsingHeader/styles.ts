import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerLayer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  // A drag that starts on the header reaches the scroll view behind it.
  passThrough: { pointerEvents: 'box-none' },
  contentClip: { overflow: 'hidden' },
});
