import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText/AppText';
import { CONTROL_MAX_FONT_SCALE } from '../../../styles/layout';

interface LimitCounterProps {
  count: number;
  limit: number;
}

export function LimitCounter({
  count,
  limit,
}: LimitCounterProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={count > limit ? 'expense' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
      {`${count}/${limit}`}
    </AppText>
  );
}
