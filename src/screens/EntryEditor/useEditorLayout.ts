import { useScreenMetrics } from '../../styles/layout';

const COMPACT_HEIGHT = 750;
const SHORT_HEIGHT = 700;

interface EditorLayout {
  /** One suggestion row, lower keys and a smaller amount. */
  isCompact: boolean;
  /** In addition, the amount and the date share a row. */
  isShort: boolean;
}

export function useEditorLayout(): EditorLayout {
  const { height, isLargeText } = useScreenMetrics();
  return {
    isCompact: height < COMPACT_HEIGHT || isLargeText,
    isShort: height < SHORT_HEIGHT,
  };
}
