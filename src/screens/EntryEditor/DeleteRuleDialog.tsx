import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { getEntryTitle } from '../../components/EntryRow/rowEntry';
import type { Book, RecurringRule } from '../../domain/types';
import { useDeleteRecurringRule } from '../../hooks/useDeleteRecurringRule';

interface DeleteRuleDialogProps {
  rule: RecurringRule;
  book: Book;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteRuleDialog({
  rule,
  book,
  onDeleted,
  onCancel,
}: DeleteRuleDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useDeleteRecurringRule();
  return (
    <ConfirmDialog
      title={t('editor.deleteRule.title')}
      message={t('editor.deleteRule.message', {
        title: getEntryTitle(t, rule),
        book: book.name,
      })}
      confirmLabel={t('common.delete')}
      isBusy={deleteMutation.isPending}
      error={deleteMutation.error}
      onConfirm={() => deleteMutation.mutate(rule.id, { onSuccess: onDeleted })}
      onCancel={onCancel}
    />
  );
}
