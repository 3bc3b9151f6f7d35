import { memo, useContext, type ReactElement } from 'react';
import {
  BookColorContext,
  getBookColor,
  headerGradient,
} from '../../styles/bookColors';
import { useTheme } from '../../styles/theme';
import { Gradient } from './Gradient';

interface BookGradientProps {
  /** A `Book.color`. Defaults to the current book's. */
  color?: string;
  /** A circle always uses the light gradient, with tighter stops. */
  isCircle?: boolean;
}

export const BookGradient = memo(function BookGradientFill({
  color,
  isCircle,
}: BookGradientProps): ReactElement {
  const currentColor = useContext(BookColorContext);
  const { scheme } = useTheme();
  const { gradientLight, gradientDark } = getBookColor(color ?? currentColor);
  return (
    <Gradient
      colors={isCircle || scheme === 'light' ? gradientLight : gradientDark}
      offsets={
        isCircle ? headerGradient.circleStopOffsets : headerGradient.stopOffsets
      }
    />
  );
});
