import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  host: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Absorbs a second tap, which must reach neither the overlay nor the screen.
  closingLayer: { pointerEvents: 'box-only' },
});
