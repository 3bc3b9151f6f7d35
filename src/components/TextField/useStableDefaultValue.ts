import { useState } from 'react';
import { useScreenMetrics } from '../../styles/layout';
import { useTheme } from '../../styles/theme';

/**
 * React Native resets the native text to `defaultValue` when that prop or the
 * text style changes. The result follows `text` only with a style change, so
 * typing is neither interrupted nor reverted.
 */
export function useStableDefaultValue(
  text: string | undefined,
): string | undefined {
  const styleKey = `${useTheme().scheme} ${useScreenMetrics().fontScale}`;
  const [snapshot, setSnapshot] = useState({ styleKey, text });
  if (snapshot.styleKey !== styleKey) {
    setSnapshot({ styleKey, text });
  }
  return snapshot.text;
}
