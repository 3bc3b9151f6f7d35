import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteRecurringRule } from '../../hooks/useDeleteRecurringRule';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';

interface DeleteRuleDialogProps {
  ruleId: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteRuleDialog({
  ruleId,
  onDeleted,
  onCancel,
}: DeleteRuleDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useDeleteRecurringRule();
  return (
    <ConfirmDialog
      title={t('recurring.deleteTitle')}
      message={t('recurring.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(ruleId, { onSuccess: onDeleted })}
      onCancel={onCancel}
    />
  );
}
