import { getFractionDigits } from '../../../domain/currencies';
import { isAmbiguousAmount } from '../cells/amountCell';
import type { CsvRecord } from '../recordParser';
import type { Answers, DecimalSeparator, Question } from '../types';
import type { CurrencyResolver } from './currency';

interface SeparatorContext {
  resolveCurrency: CurrencyResolver;
  isOwnExport: boolean;
}

const SEPARATORS: DecimalSeparator[] = ['point', 'comma'];

/** The digits after the separator of an ambiguous number such as "1,750". */
const GROUP_LENGTH = 3;

/** Returns no question when no amount depends on the separator. */
export function listSeparatorQuestions(
  records: CsvRecord[],
  answers: Answers,
  context: SeparatorContext,
): Question[] {
  const example = records.find(record => isAmbiguousAmount(record.amount));
  if (!example) {
    return [];
  }
  return [
    {
      key: 'decimalSeparator',
      kind: 'decimalSeparator',
      choices: SEPARATORS,
      answer:
        answers.decimalSeparator ??
        detectSeparator(records, context) ??
        detectSeparatorOfIntegers(records, context),
      example: { line: example.row.line, text: example.amount.text },
    },
  ];
}

function detectSeparator(
  records: CsvRecord[],
  context: SeparatorContext,
): DecimalSeparator | undefined {
  const evidence = records.map(record => getEvidence(record, context));
  const separator = evidence.find(value => value !== null);
  if (!separator || evidence.some(value => value && value !== separator)) {
    return undefined;
  }
  // Some apps group with the same character: "1.750" beside "12.5". Three
  // decimals need a currency or an unambiguous amount that has them too.
  const longFractionRecords = records.filter(
    record =>
      record.amount.readings[separator].scale >= GROUP_LENGTH &&
      findFractionDigits(record, context) !== GROUP_LENGTH,
  );
  return longFractionRecords.length === 0 ||
    longFractionRecords.some(
      record => getEvidence(record, context) === separator,
    )
    ? separator
    : undefined;
}

/** Beside amounts such as "20", and none with decimals, "1,750" is grouped. */
function detectSeparatorOfIntegers(
  records: CsvRecord[],
  context: SeparatorContext,
): DecimalSeparator | undefined {
  const plainAmounts = records
    .map(record => record.amount)
    .filter(amount => !isAmbiguousAmount(amount));
  const mayHaveDecimals =
    plainAmounts.length === 0 ||
    plainAmounts.some(
      ({ readings }) => readings.point.digits.length > GROUP_LENGTH,
    ) ||
    records.some(
      record => findFractionDigits(record, context) === GROUP_LENGTH,
    );
  return mayHaveDecimals
    ? undefined
    : SEPARATORS.find(separator =>
        records.every(({ amount }) => amount.readings[separator].scale === 0),
      );
}

function findFractionDigits(
  record: CsvRecord,
  { resolveCurrency }: SeparatorContext,
): number | undefined {
  const { code } = resolveCurrency(record);
  return code === undefined ? undefined : getFractionDigits(code);
}

/** Returns the separator that the amount or currency of `record` implies. */
function getEvidence(
  record: CsvRecord,
  context: SeparatorContext,
): DecimalSeparator | null {
  const { amount } = record;
  if (!isAmbiguousAmount(amount)) {
    return amount.impliedSeparator;
  }
  const hasPoint = amount.readings.point.scale > amount.readings.comma.scale;
  const fractionDigits = findFractionDigits(record, context);
  if (fractionDigits === 0) {
    return hasPoint ? 'comma' : 'point';
  }
  if (fractionDigits === GROUP_LENGTH && context.isOwnExport) {
    return hasPoint ? 'point' : 'comma';
  }
  return null;
}
