import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { FittedText, type FittedTextProps } from '../FittedText/FittedText';

interface AmountTextProps extends Omit<FittedTextProps, 'text' | 'smallText'> {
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
  const fractionIndex = isHeaderFigure
    ? text.search(new RegExp(`\\d[${decimalSeparator}]\\d`)) + 1
    : 0;
  if (fractionIndex === 0) {
    return <FittedText {...textProps} text={text} />;
  }
  return (
    <FittedText
      {...textProps}
      text={text.slice(0, fractionIndex)}
      smallText={text.slice(fractionIndex)}
    />
  );
}
