import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCalculation } from '../../../components/AmountInput/amountDisplay';
import { AmountInput } from '../../../components/AmountInput/AmountInput';
import { AppText } from '../../../components/AppText/AppText';
import { FieldError } from '../../../components/FieldError/FieldError';
import { getSpentAmount } from '../../../domain/budgets';
import { getMonthKey } from '../../../domain/dates';
import { formatTag } from '../../../domain/tags';
import type { Book, Budget, MonthKey } from '../../../domain/types';
import { useMonthSpending } from '../../../hooks/useBudgets';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { styles } from './styles';
import { NO_SELECTION, type BudgetForm } from './useBudgetForm';

interface LimitFieldProps {
  form: BudgetForm;
  book: Book;
  month: MonthKey;
  isCompact: boolean;
}

function getLimitLabel(t: TFunction, tagName: Budget['tagName']): string {
  if (tagName === NO_SELECTION) {
    return t('budgets.editor.limit');
  }
  return tagName === null
    ? t('budgets.editor.bookLimit')
    : t('budgets.editor.tagLimit', { tag: formatTag(tagName) });
}

/** The limit, above its validation error or the spending of `month`. */
export function LimitField({
  form,
  book,
  month,
  isCompact,
}: LimitFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPastMonth = month < getMonthKey(useToday());
  const spending = useMonthSpending(book.id, month).data;
  const errorMessage = form.limitError ?? form.tagError;
  const spentText =
    spending &&
    form.tagName !== NO_SELECTION &&
    t(isPastMonth ? 'budgets.editor.spent' : 'budgets.editor.spentSoFar', {
      amount: formatter.formatAmount(
        getSpentAmount(spending, form.tagName),
        book.currency,
      ),
      month: formatter.formatMonth(month, 'month'),
    });

  return (
    <View>
      <AppText color="onSurfaceVariant" style={styles.centeredText}>
        {formatCalculation(formatter, form.limit) ??
          getLimitLabel(t, form.tagName)}
      </AppText>
      <AmountInput
        expression={form.limit}
        currency={book.currency}
        variant={isCompact ? 'display' : 'amountInput'}
        onKeyPress={form.pressKey}
      />
      <View style={styles.limitFooter}>
        {errorMessage ? (
          <FieldError message={errorMessage} />
        ) : (
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            style={styles.centeredText}>
            {spentText}
          </AppText>
        )}
      </View>
    </View>
  );
}
