import type { EntryType } from '../../../domain/types';
import type { CsvRecord } from '../recordParser';
import type { Answers, Question, ReversalSign, RowType } from '../types';
import { CARD_PAYMENT_PATTERN } from '../vocabulary/rowMarkers';

/**
 * A card statement has many unsigned purchases and a few negative payments.
 * From this ratio of unsigned to negative amounts, the signs settle nothing.
 */
const CARD_STATEMENT_RATIO = 3;

const ENTRY_TYPES: EntryType[] = ['expense', 'income'];

/** `answers` must include the answer to every question of the file. */
export function resolveRowType(record: CsvRecord, answers: Answers): RowType {
  const { declaredType, typeWord, amount } = record;
  if (declaredType) {
    const sign = isNegative(record) ? 'negative' : 'positive';
    const oppositeType = declaredType === 'expense' ? 'income' : 'expense';
    const isReversed = answers[`${declaredType}Reversal`] === sign;
    return isReversed ? oppositeType : declaredType;
  }
  switch (amount.sign) {
    case 'positive':
      return 'income';
    case 'negative':
      return answers.negativeType ?? 'expense';
    case 'unsigned':
      return (
        answers[`typeWord:${typeWord}`] ?? answers.unsignedType ?? 'income'
      );
  }
}

export function listTypeQuestions(
  records: CsvRecord[],
  answers: Answers,
): Question[] {
  return [
    ...listSignQuestions(records, answers),
    ...ENTRY_TYPES.flatMap(type =>
      listReversalQuestions(records, type, answers),
    ),
  ];
}

/** Covers the records that state no type, or state it in an unknown word. */
function listSignQuestions(
  allRecords: CsvRecord[],
  answers: Answers,
): Question[] {
  const records = allRecords.filter(record => !record.declaredType);
  const negatives = records.filter(isNegative);
  const unsigned = records.filter(({ amount }) => amount.sign === 'unsigned');
  const hasPlusSigns = negatives.length + unsigned.length < records.length;
  const areExpensesUnsigned = hasUnsignedExpenseRows(allRecords);
  const isSignedColumn =
    !hasPlusSigns &&
    !areExpensesUnsigned &&
    !mayBeCardStatement(unsigned, negatives);

  const questions = isSignedColumn ? [] : listWordQuestions(unsigned, answers);
  const example = unsigned.find(record => isSignedColumn || !record.typeWord);
  if (example) {
    const detectedType = isSignedColumn ? 'income' : undefined;
    const answer = answers.unsignedType ?? detectedType;
    questions.push(buildQuestion('unsignedType', ENTRY_TYPES, answer, example));
  }
  const hasUnsignedExpenses =
    areExpensesUnsigned ||
    questions.some(question => question.answer === 'expense');
  if (hasUnsignedExpenses && negatives.length > 0) {
    const answer = answers.negativeType;
    questions.push(
      buildQuestion('negativeType', ENTRY_TYPES, answer, negatives[0]),
    );
  }
  return questions;
}

/** True when most of the rows that are marked as expenses have no minus sign. */
function hasUnsignedExpenseRows(records: CsvRecord[]): boolean {
  const expenses = records.filter(record => record.declaredType === 'expense');
  return expenses.filter(isNegative).length < expenses.length / 2;
}

function mayBeCardStatement(
  unsigned: CsvRecord[],
  negatives: CsvRecord[],
): boolean {
  return (
    unsigned.length >= negatives.length * CARD_STATEMENT_RATIO ||
    (unsigned.length >= negatives.length &&
      negatives.some(({ noteParts }) =>
        CARD_PAYMENT_PATTERN.test(noteParts.join()),
      ))
  );
}

function listWordQuestions(records: CsvRecord[], answers: Answers): Question[] {
  const questions = new Map<string, Question>();
  for (const { typeWord, row } of records) {
    if (typeWord !== '' && !questions.has(typeWord)) {
      const key = `typeWord:${typeWord}` as const;
      questions.set(typeWord, {
        key,
        kind: 'typeWord',
        choices: [...ENTRY_TYPES, 'transfer'],
        answer: answers[key] ?? answers.unsignedType,
        example: { line: row.line, text: typeWord },
      });
    }
  }
  return Array.from(questions.values());
}

/** Among the rows of one declared `type`, the rarer sign marks a refund. */
function listReversalQuestions(
  records: CsvRecord[],
  type: EntryType,
  answers: Answers,
): Question[] {
  const typedRecords = records.filter(record => record.declaredType === type);
  const negatives = typedRecords.filter(isNegative);
  const positiveCount = typedRecords.length - negatives.length;
  if (negatives.length === 0 || (type === 'expense' && positiveCount === 0)) {
    return [];
  }
  let detectedSign: ReversalSign | undefined;
  if (negatives.length < positiveCount) {
    detectedSign = 'negative';
  } else if (type === 'expense' && positiveCount < negatives.length) {
    detectedSign = 'positive';
  }
  const key = `${type}Reversal` as const;
  const choices: ReversalSign[] = ['negative', 'positive', 'none'];
  const answer = answers[key] ?? detectedSign;
  return [buildQuestion(key, choices, answer, negatives[0])];
}

function buildQuestion(
  key: Question['key'] & Question['kind'],
  choices: string[],
  answer: string | undefined,
  { row, amount }: CsvRecord,
): Question {
  const example = { line: row.line, text: amount.text };
  return { key, kind: key, choices, answer, example };
}

function isNegative(record: CsvRecord): boolean {
  return record.amount.sign === 'negative';
}
