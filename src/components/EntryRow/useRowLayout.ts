import { useScreenMetrics } from '../../styles/layout';
import { estimateTextWidth } from '../../styles/textWidth';
import { size, typography } from '../../styles/tokens';
import {
  BOOK_DOT_DIAMETER,
  BOOK_DOT_GAP,
  COLUMN_GAP,
  ENTRY_ROW_INSET,
  ROW_END_PADDING,
} from './styles';

interface RowLayout {
  /** True when the amount and caption are below the note. */
  isStacked: boolean;
  figuresMaxWidth: number;
  badgesMaxWidth: number;
}

const MAX_FIGURES_RATIO = 0.52;

/**
 * Divides a row's width between its tags and its figures. The widths are
 * estimated, because measuring would render each recycled row twice.
 */
export function useRowLayout(
  amountText: string,
  caption: string = '',
): RowLayout {
  const { width, fontScale, isLargeText } = useScreenMetrics();
  const contentWidth =
    width - 2 * size.screenMargin - ENTRY_ROW_INSET - ROW_END_PADDING;
  if (isLargeText) {
    return {
      isStacked: true,
      figuresMaxWidth: contentWidth,
      badgesMaxWidth: contentWidth,
    };
  }
  const amountWidth = estimateTextWidth(
    amountText,
    typography.bodyStrong.fontSize * fontScale,
  );
  const captionWidth =
    estimateTextWidth(caption, typography.caption.fontSize * fontScale) +
    BOOK_DOT_GAP +
    BOOK_DOT_DIAMETER;
  const figuresMaxWidth = contentWidth * MAX_FIGURES_RATIO;
  const figuresWidth = Math.min(
    Math.max(amountWidth, captionWidth),
    figuresMaxWidth,
  );
  return {
    isStacked: false,
    figuresMaxWidth,
    badgesMaxWidth: contentWidth - COLUMN_GAP - figuresWidth,
  };
}
