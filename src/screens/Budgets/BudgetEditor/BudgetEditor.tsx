import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AmountKeypad } from '../../../components/AmountKeypad/AmountKeypad';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Button } from '../../../components/Button/Button';
import { DiscardChangesDialog } from '../../../components/ConfirmDialog/DiscardChangesDialog';
import { WriteErrorBanner } from '../../../components/WriteErrorBanner/WriteErrorBanner';
import type { Book, Budget, MonthKey } from '../../../domain/types';
import { useSaveBudget } from '../../../hooks/useBudgets';
import { useShake } from '../../../styles/animation';
import { useScreenMetrics } from '../../../styles/layout';
import { DeleteBudgetButton } from './DeleteBudgetButton';
import { LimitField } from './LimitField';
import { styles } from './styles';
import { TagSelector } from './TagSelector';
import { useBudgetForm } from './useBudgetForm';

interface BudgetEditorProps {
  book: Book;
  /** The month whose spending is shown below the limit. */
  month: MonthKey;
  /** Null creates a budget. */
  budget: Budget | null;
  allBudgets: Budget[];
  onClose: () => void;
}

const COMPACT_HEIGHT = 700;

export function BudgetEditor({
  book,
  month,
  budget,
  allBudgets,
  onClose,
}: BudgetEditorProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useScreenMetrics().height < COMPACT_HEIGHT;
  const budgetedTagNames = allBudgets
    .filter(({ id }) => id !== budget?.id)
    .map(({ tagName }) => tagName);
  const form = useBudgetForm(book, budget, budgetedTagNames);
  const saveBudget = useSaveBudget();
  const { shakeStyle, startShake } = useShake();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  function submitBudget(): void {
    form.submitForm(
      validBudget => saveBudget.mutate(validBudget, { onSuccess: onClose }),
      startShake,
    );
  }

  const footer = (
    <>
      <AmountKeypad
        currency={book.currency}
        isCompact={isCompact}
        onKeyPress={form.pressKey}
      />
      <WriteErrorBanner error={saveBudget.error} />
      <View style={styles.buttons}>
        {budget && (
          <DeleteBudgetButton
            budget={budget}
            isCompact={isCompact}
            onDeleted={onClose}
          />
        )}
        <Button
          label={t('common.save')}
          isCompact={isCompact}
          isBusy={saveBudget.isPending}
          onPress={submitBudget}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <BottomSheet
      title={t(budget ? 'budgets.editBudget' : 'budgets.newBudget')}
      footer={footer}
      onClose={form.isDirty ? () => setIsDiscardDialogOpen(true) : onClose}>
      <Animated.View style={shakeStyle}>
        <LimitField
          form={form}
          book={book}
          month={month}
          isCompact={isCompact}
        />
      </Animated.View>
      <TagSelector
        bookId={book.id}
        month={month}
        selectedTagName={form.tagName}
        budgetedTagNames={budgetedTagNames}
        onSelect={form.selectTag}
      />
      {isDiscardDialogOpen && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </BottomSheet>
  );
}
