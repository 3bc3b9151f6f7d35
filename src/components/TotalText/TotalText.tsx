import type { ReactElement } from 'react';
import { typography, type TextVariant } from '../../styles/tokens';
import { AmountText, type AmountTextProps } from '../AmountText/AmountText';
import { FittedText } from '../FittedText/FittedText';
import { Skeleton } from '../Skeleton/Skeleton';

interface TotalTextProps extends Omit<
  AmountTextProps,
  'amountMinor' | 'hasPlusSign'
> {
  /** Undefined while loading. */
  amountMinor: number | undefined;
  /** Shows a dash, since `amountMinor` is missing or stale. */
  hasError: boolean;
  variant: TextVariant;
}

const SKELETON_ASPECT_RATIO = 4.5;

/** An amount from a query, with its loading and error states. */
export function TotalText({
  amountMinor,
  currency,
  hasError,
  color = 'textOnHeader',
  ...textProps
}: TotalTextProps): ReactElement {
  if (hasError) {
    return <FittedText {...textProps} text="—" color={color} />;
  }
  if (amountMinor === undefined) {
    const { fontSize, lineHeight } = typography[textProps.variant];
    return (
      <Skeleton
        width={fontSize * SKELETON_ASPECT_RATIO}
        height={fontSize}
        color={color === 'textOnHeader' ? 'headerControl' : 'divider'}
        style={{ marginVertical: (lineHeight - fontSize) / 2 }}
      />
    );
  }
  return (
    <AmountText
      {...textProps}
      amountMinor={amountMinor}
      currency={currency}
      color={color}
    />
  );
}
