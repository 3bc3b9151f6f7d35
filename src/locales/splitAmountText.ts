/** Splits a formatted amount before its decimal separator, if it has one. */
export function splitAmountText(
  text: string,
  decimalSeparator: string,
): [whole: string, fraction: string] {
  const digitIndex = text.search(new RegExp(`\\d[${decimalSeparator}]\\d`));
  return digitIndex === -1
    ? [text, '']
    : [text.slice(0, digitIndex + 1), text.slice(digitIndex + 1)];
}
