import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { splitAmountText } from '../../locales/splitAmountText';
import { FittedText, type FittedTextProps } from '../FittedText/FittedText';

export interface AmountTextProps extends Omit<
  FittedTextProps,
  'text' | 'smallText'
> {
  /** Negative for an expense. */
  amountMinor: number;
  currency: string;
  /** Pass false to omit the "+" of a positive amount. */
  hasPlusSign?: boolean;
}

/** The header variants, `display` and `titleLarge`, have smaller decimals. */
export function AmountText({
  amountMinor,
  currency,
  hasPlusSign = true,
  ...textProps
}: AmountTextProps): ReactElement {
  const { formatAmount, formatSignedAmount, decimalSeparator } = useFormatter();
  const text = hasPlusSign
    ? formatSignedAmount(amountMinor, currency)
    : formatAmount(amountMinor, currency);
  const isHeaderFigure =
    textProps.variant === 'display' || textProps.variant === 'titleLarge';
  const [largeText, smallText] = isHeaderFigure
    ? splitAmountText(text, decimalSeparator)
    : [text];
  return <FittedText {...textProps} text={largeText} smallText={smallText} />;
}
