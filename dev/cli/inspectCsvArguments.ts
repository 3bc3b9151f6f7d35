import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { parseArgs } from 'node:util';
import {
  FALLBACK_CURRENCY_CODE,
  isCurrencyCode,
} from '../../src/domain/currencies';
import { DEFAULT_ENCODING } from '../../src/services/csv/file/readCsvFile';
import {
  COLUMN_ROLES,
  type Answers,
  type ColumnRole,
} from '../../src/services/csv/types';
import { normalizeKeyword } from '../../src/services/csv/vocabulary/keywords';

export interface InspectArguments {
  path: string;
  currency: string;
  encoding: string;
  columns: { role: ColumnRole; index: number }[];
  answers: Answers;
}

/** The usage of each option, by the kind of question that it answers. */
export const OPTION_USAGES = {
  currency: '--currency CODE',
  encoding: '--encoding LABEL',
  columns: '--columns date=0,amount=3,…',
  dateOrder: '--date-order dmy|mdy|ymd',
  decimalSeparator: '--decimal point|comma',
  unsignedType: '--unsigned expense|income',
  negativeType: '--negative expense|income',
  typeWord: '--types WORD=expense|income|transfer,…',
  expenseReversal: '--expense-refunds negative|positive|none',
  incomeReversal: '--income-refunds negative|positive|none',
};

const ENTRY_TYPES = ['expense', 'income'] as const;
const ROW_TYPES = [...ENTRY_TYPES, 'transfer'] as const;
const REVERSAL_SIGNS = ['negative', 'positive', 'none'] as const;

type OptionValues = Record<string, string | undefined>;

export function parseInspectArguments(args: string[]): InspectArguments {
  const usages = Object.values(OPTION_USAGES);
  const names = usages.map(usage => usage.slice(2, usage.indexOf(' ')));
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      names.map(name => [name, { type: 'string' } as const]),
    ),
  });
  const { encoding = DEFAULT_ENCODING } = values;
  const currency = values.currency?.toUpperCase() ?? FALLBACK_CURRENCY_CODE;
  if (positionals.length !== 1) {
    const lines = usages.map(usage => `\n  [${usage}]`);
    throw new Error(`Usage: npm run -s csv:inspect -- FILE${lines.join('')}`);
  }
  if (!isCurrencyCode(currency)) {
    throw new Error(`--currency must be an ISO 4217 code, got "${currency}"`);
  }
  if (!normalizeEncoding(encoding)) {
    throw new Error(`--encoding must be a WHATWG label, got "${encoding}"`);
  }
  return {
    path: positionals[0],
    currency,
    encoding,
    columns: parsePairs(values.columns).map(([role, index]) => ({
      role: parseChoice('columns', role, COLUMN_ROLES),
      index: /^\d+$/.test(index) ? Number(index) : NaN,
    })),
    answers: parseAnswers(values),
  };
}

function parseAnswers(values: OptionValues): Answers {
  function parseOption<Choice extends string>(
    name: string,
    choices: readonly Choice[],
  ): Choice | undefined {
    const value = values[name];
    return value === undefined ? value : parseChoice(name, value, choices);
  }
  const answers: Answers = {
    dateOrder: parseOption('date-order', ['dmy', 'mdy', 'ymd']),
    decimalSeparator: parseOption('decimal', ['point', 'comma']),
    unsignedType: parseOption('unsigned', ENTRY_TYPES),
    negativeType: parseOption('negative', ENTRY_TYPES),
    expenseReversal: parseOption('expense-refunds', REVERSAL_SIGNS),
    incomeReversal: parseOption('income-refunds', REVERSAL_SIGNS),
  };
  for (const [word, type] of parsePairs(values.types)) {
    const key = `typeWord:${normalizeKeyword(word)}` as const;
    answers[key] = parseChoice('types', type, ROW_TYPES);
  }
  return answers;
}

function parsePairs(list: string | undefined): string[][] {
  return list?.split(',').map(pair => pair.trim().split('=')) ?? [];
}

function parseChoice<Choice extends string>(
  optionName: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(candidate => candidate === value);
  if (!choice) {
    throw new Error(
      `--${optionName} takes ${choices.join(', ')}; got "${value}"`,
    );
  }
  return choice;
}
