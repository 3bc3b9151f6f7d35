import { useBottomPadding, useScreenMetrics } from '../../styles/layout';
import { size, spacing } from '../../styles/tokens';

interface PasscodeMetrics {
  /** Null when the text needs the logo's space. */
  logoDiameter: number | null;
  keyDiameter: number;
  keyRowGap: number;
  panelPadding: { paddingTop: number; paddingBottom: number };
}

const FULL_SIZE_MIN_HEIGHT = 800;
const LOGO_MIN_HEIGHT = 640;

/** Shrinks the keypad on short screens, so that every key stays visible. */
export function usePasscodeMetrics(): PasscodeMetrics {
  const { height, isLargeText } = useScreenMetrics();
  const paddingBottom = useBottomPadding();
  if (height >= FULL_SIZE_MIN_HEIGHT && !isLargeText) {
    return {
      logoDiameter: 80,
      keyDiameter: size.passcodeKeyDiameter,
      keyRowGap: spacing.lg,
      panelPadding: {
        paddingTop: 36,
        paddingBottom: paddingBottom + spacing.lg,
      },
    };
  }
  return {
    logoDiameter: height >= LOGO_MIN_HEIGHT && !isLargeText ? 64 : null,
    keyDiameter: 64,
    keyRowGap: spacing.sm,
    panelPadding: { paddingTop: spacing.xl, paddingBottom },
  };
}
