/**
 * An exact fraction. A division by zero gives a zero `denominator`, which
 * later operations on that result keep.
 */
export interface Rational {
  numerator: bigint;
  denominator: bigint;
}

/** Parses a decimal such as "-12.5" or "12.". Empty `text` is zero. */
export function parseRational(text: string): Rational {
  const [integerPart, fractionPart = ''] = text.split('.');
  return {
    numerator: BigInt(integerPart + fractionPart),
    denominator: BigInt(10 ** fractionPart.length),
  };
}

export function addRationals(first: Rational, second: Rational): Rational {
  return {
    numerator:
      first.numerator * second.denominator +
      second.numerator * first.denominator,
    denominator: first.denominator * second.denominator,
  };
}

export function multiplyRationals(first: Rational, second: Rational): Rational {
  return {
    numerator: first.numerator * second.numerator,
    denominator: first.denominator * second.denominator,
  };
}

export function divideRationals(
  dividend: Rational,
  divisor: Rational,
): Rational {
  return {
    numerator: dividend.numerator * divisor.denominator,
    denominator: dividend.denominator * divisor.numerator,
  };
}

/** Returns `value` × 10^`fractionDigits`, rounded half away from zero. */
export function roundRational(value: Rational, fractionDigits: number): bigint {
  const { numerator, denominator } = value;
  const scaledNumerator = numerator * BigInt(10 ** fractionDigits);
  const roundingOffset = numerator < 0n ? -denominator : denominator;
  return (2n * scaledNumerator + roundingOffset) / (2n * denominator);
}
