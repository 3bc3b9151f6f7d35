import { memoize } from '../memoize';
import type { CsvRecord } from '../recordParser';
import type { ImportOptions, Question } from '../types';
import { listCurrencyCodes } from '../vocabulary/currencySymbols';

interface ResolvedCurrency {
  key: `currency:${string}`;
  /** The currencies that agree with every mark of the row. */
  candidates: string[];
  /** Undefined when the marks are unknown, contradictory or ambiguous. */
  code: string | undefined;
  /** True when the default currency decided `code`. */
  isAssumed: boolean;
}

export type CurrencyResolver = (record: CsvRecord) => ResolvedCurrency;

export function createCurrencyResolver({
  answers,
  defaultCurrency,
}: ImportOptions): CurrencyResolver {
  const resolveMarks = memoize((joinedMarks): ResolvedCurrency => {
    const key = `currency:${joinedMarks}` as const;
    if (joinedMarks === '') {
      return { key, candidates: [], code: defaultCurrency, isAssumed: true };
    }
    const candidates = joinedMarks
      .split('\n')
      .map(listCurrencyCodes)
      .reduce((common, codes) => common.filter(code => codes.includes(code)));
    const code = candidates.length === 1 ? candidates[0] : answers[key];
    return code === undefined && candidates.includes(defaultCurrency)
      ? { key, candidates, code: defaultCurrency, isAssumed: true }
      : { key, candidates, code, isAssumed: false };
  });
  return record => resolveMarks(record.currencyMarks.join('\n'));
}

/** Returns a question for each symbol that several currencies share. */
export function listCurrencyQuestions(
  records: CsvRecord[],
  resolveCurrency: CurrencyResolver,
): Question[] {
  const questions = new Map<string, Question>();
  for (const record of records) {
    const { key, candidates, code } = resolveCurrency(record);
    if (candidates.length > 1 && !questions.has(key)) {
      questions.set(key, {
        key,
        kind: 'currency',
        choices: candidates,
        answer: code,
        example: { line: record.row.line, text: record.currencyMarks[0] },
      });
    }
  }
  return Array.from(questions.values());
}
