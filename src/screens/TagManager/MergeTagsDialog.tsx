import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../components/Notice/showNotice';
import type { TagReferences } from '../../database/tagReferences';
import { formatTag } from '../../domain/tags';
import { useMergeTags, type TagMerge } from '../../hooks/useTagChanges';
import { MergeIllustration } from './MergeIllustration';
import { TagChangeDialog } from './TagChangeDialog';

interface MergeTagsDialogProps extends TagMerge {
  onClose: () => void;
}

export function MergeTagsDialog({
  onClose,
  ...merge
}: MergeTagsDialogProps): ReactElement {
  const { t } = useTranslation();
  const mergeTags = useMergeTags();
  const { sourceTag, targetTag } = merge;
  const source = formatTag(sourceTag.name);
  const target = formatTag(targetTag.name);

  function listSentences(references: TagReferences): (string | false)[] {
    const { ruleCount, sharedBudgetCount, sharedEntryCount } = references;
    const movedBudgetCount = references.budgetCount - sharedBudgetCount;
    const totalUsage = t('common.usageCount', {
      count: sourceTag.usageCount + targetTag.usageCount - sharedEntryCount,
    });
    return [
      sourceTag.usageCount === 0
        ? t('tagManager.unused', { tag: source })
        : t('tagManager.merge.entries', {
            count: sourceTag.usageCount,
            source,
            target,
            totalUsage,
          }),
      ruleCount > 0 &&
        t('tagManager.merge.rules', { count: ruleCount, target }),
      movedBudgetCount > 0 &&
        t('tagManager.merge.movedBudgets', { count: movedBudgetCount, target }),
      sharedBudgetCount > 0 && t('tagManager.merge.sharedBudgets'),
      t('tagManager.merge.removal', { source }),
    ];
  }

  function finishMerge(): void {
    // Replaces any Undo notice, whose entry still has the source tag.
    showNotice({
      icon: 'call-merge',
      message: t('tagManager.merge.notice', { target }),
    });
    onClose();
  }

  return (
    <TagChangeDialog
      tagId={sourceTag.id}
      targetTagId={targetTag.id}
      illustration={<MergeIllustration {...merge} />}
      title={t('tagManager.merge.title', { target })}
      listSentences={listSentences}
      confirmLabel={t('tagManager.merge.confirm')}
      confirmVariant="primary"
      isBusy={mergeTags.isPending}
      busyLabel={mergeTags.progressLabel}
      error={mergeTags.error}
      onConfirm={() => mergeTags.mutate(merge, finishMerge)}
      onCancel={onClose}
    />
  );
}
