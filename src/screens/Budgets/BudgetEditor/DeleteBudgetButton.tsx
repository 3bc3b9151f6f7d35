import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog/ConfirmDialog';
import type { Budget } from '../../../domain/types';
import { useDeleteBudget } from '../../../hooks/useBudgets';
import { styles } from './styles';

interface DeleteBudgetButtonProps {
  budget: Budget;
  isCompact: boolean;
  onDeleted: () => void;
}

export function DeleteBudgetButton({
  budget,
  isCompact,
  onDeleted,
}: DeleteBudgetButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteBudget = useDeleteBudget();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    deleteBudget.reset();
    setIsDialogOpen(true);
  }

  return (
    <>
      <Button
        label={t('common.delete')}
        variant="destructiveTonal"
        isCompact={isCompact}
        onPress={openDialog}
        style={styles.deleteButton}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('budgets.editor.deleteTitle')}
          message={t('budgets.editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={deleteBudget.isPending}
          error={deleteBudget.error}
          onConfirm={() =>
            deleteBudget.mutate(budget.id, { onSuccess: onDeleted })
          }
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
