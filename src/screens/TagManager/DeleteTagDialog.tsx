import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../components/Notice/showNotice';
import { formatTag } from '../../domain/tags';
import type { Tag } from '../../domain/types';
import { useDeleteTag } from '../../hooks/useTagChanges';
import { TagChangeDialog } from './TagChangeDialog';

interface DeleteTagDialogProps {
  tag: Tag;
  onClose: () => void;
}

export function DeleteTagDialog({
  tag,
  onClose,
}: DeleteTagDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteTag = useDeleteTag();
  const label = formatTag(tag.name);

  function finishDelete(): void {
    // Replaces any Undo notice, whose entry still has the deleted tag.
    showNotice({
      icon: 'trash-can-outline',
      message: t('tagManager.delete.notice', { tag: label }),
    });
    onClose();
  }

  return (
    <TagChangeDialog
      tagId={tag.id}
      targetTagId={null}
      title={t('tagManager.delete.title', { tag: label })}
      listSentences={({ ruleCount, budgetCount }) => [
        tag.usageCount === 0
          ? t('tagManager.unused', { tag: label })
          : t('tagManager.delete.entries', { count: tag.usageCount }),
        ruleCount > 0 && t('tagManager.delete.rules', { count: ruleCount }),
        budgetCount > 0 &&
          t('tagManager.delete.budgets', { count: budgetCount }),
      ]}
      confirmLabel={t('common.delete')}
      isBusy={deleteTag.isPending}
      busyLabel={deleteTag.progressLabel}
      error={deleteTag.error}
      onConfirm={() => deleteTag.mutate(tag, finishDelete)}
      onCancel={onClose}
    />
  );
}
