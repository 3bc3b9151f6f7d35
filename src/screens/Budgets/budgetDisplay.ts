import type { TFunction } from 'i18next';
import {
  getBudgetStatus,
  getRemainingAmount,
  type BudgetProgress,
} from '../../domain/budgets';
import { formatTag } from '../../domain/tags';
import type { Budget } from '../../domain/types';
import type { NumberFormatter } from '../../locales/numberFormatter';
import { getTagTint, getTint, type Tint } from '../../styles/tagColors';
import type { Theme } from '../../styles/theme';

export const WHOLE_BOOK_TINT = 'violet';

export function getBudgetTitle(
  t: TFunction,
  tagName: Budget['tagName'],
): string {
  return tagName === null ? t('budgets.wholeBook') : formatTag(tagName);
}

/** Returns "$7.85 left" or "$23.65 over". */
export function formatRemainingAmount(
  t: TFunction,
  { formatAmount }: NumberFormatter,
  budget: BudgetProgress,
  currency: string,
): string {
  const remainingMinor = getRemainingAmount(budget);
  return t(remainingMinor < 0 ? 'budgets.amountOver' : 'budgets.amountLeft', {
    amount: formatAmount(Math.abs(remainingMinor), currency),
  });
}

export function getBudgetTint(theme: Theme, budget: BudgetProgress): Tint {
  if (getBudgetStatus(budget) === 'over') {
    return getTint(theme, 'red');
  }
  return budget.tagName === null
    ? getTint(theme, WHOLE_BOOK_TINT)
    : getTagTint(theme, budget.tagName);
}
