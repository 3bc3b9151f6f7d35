import { useCallback, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getAmountErrorMessage } from '../../../components/AmountInput/amountDisplay';
import {
  applyAmountKey,
  createAmountExpression,
  EMPTY_EXPRESSION,
  evaluateAmount,
  type AmountExpression,
  type AmountKey,
} from '../../../domain/amountExpression';
import { createId } from '../../../domain/ids';
import { formatTag } from '../../../domain/tags';
import type { Book, Budget } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';

/** The `tagName` of a form in which nothing is selected yet. */
export const NO_SELECTION = '';

interface BudgetFormValues {
  limit: AmountExpression;
  tagName: Budget['tagName'];
}

export interface BudgetForm extends BudgetFormValues {
  limitError: string | undefined;
  tagError: string | undefined;
  isDirty: boolean;
  pressKey: (key: AmountKey) => void;
  selectTag: (tagName: Budget['tagName']) => void;
  submitForm: (
    onValid: (budget: Budget) => void,
    onInvalid: () => void,
  ) => void;
}

function getDefaultValues(
  currency: string,
  budget: Budget | null,
  budgetedTagNames: Budget['tagName'][],
): BudgetFormValues {
  if (budget) {
    return {
      limit: createAmountExpression(budget.limitMinor, currency),
      tagName: budget.tagName,
    };
  }
  return {
    limit: EMPTY_EXPRESSION,
    tagName: budgetedTagNames.includes(null) ? NO_SELECTION : null,
  };
}

/** `budgetedTagNames` holds the `tagName` of the book's other budgets. */
export function useBudgetForm(
  { id: bookId, currency }: Book,
  budget: Budget | null,
  budgetedTagNames: Budget['tagName'][],
): BudgetForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [id] = useState(() => budget?.id ?? createId());
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    defaultValues: getDefaultValues(currency, budget, budgetedTagNames),
  });

  function validateLimit(expression: AmountExpression): string | true {
    const { error } = evaluateAmount(expression, currency);
    return !error || getAmountErrorMessage(t, formatter, error, currency);
  }

  function validateTag(tagName: Budget['tagName']): string | true {
    if (tagName === NO_SELECTION) {
      return t('budgets.editor.chooseTag');
    }
    return tagName !== null && budgetedTagNames.includes(tagName)
      ? t('budgets.editor.duplicateTag', { tag: formatTag(tagName) })
      : true;
  }

  const limit = useController({
    control,
    name: 'limit',
    rules: { validate: validateLimit },
  });
  const tag = useController({
    control,
    name: 'tagName',
    rules: { validate: validateTag },
  });
  const changeLimit = limit.field.onChange;

  return {
    limit: limit.field.value,
    limitError: limit.fieldState.error?.message,
    tagName: tag.field.value,
    tagError: tag.fieldState.error?.message,
    isDirty: formState.isDirty,
    pressKey: useCallback(
      key => changeLimit(applyAmountKey(getValues('limit'), key, currency)),
      [changeLimit, currency, getValues],
    ),
    selectTag: tagName =>
      setValue('tagName', tagName, { shouldDirty: true, shouldValidate: true }),
    submitForm: (onValid, onInvalid) =>
      handleSubmit(values => {
        const limitMinor = evaluateAmount(values.limit, currency).amountMinor;
        onValid({ id, bookId, tagName: values.tagName, limitMinor });
      }, onInvalid)(),
  };
}
