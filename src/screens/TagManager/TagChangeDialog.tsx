import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import type { TagReferences } from '../../database/tagReferences';
import { useTagReferences } from '../../hooks/useTagChanges';

interface TagChangeDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'message'
> {
  tagId: string;
  /** Null for a delete. */
  targetTagId: string | null;
  /** Returns the message's sentences, with false for one that does not apply. */
  listSentences: (references: TagReferences) => (string | false)[];
}

/** Offers the change only once its effect on budgets and rules is known. */
export function TagChangeDialog({
  tagId,
  targetTagId,
  listSentences,
  ...dialogProps
}: TagChangeDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const {
    data: references,
    isError,
    refetch,
  } = useTagReferences(tagId, targetTagId);
  if (isError) {
    return (
      <ConfirmDialog
        illustration={
          <IconCircle icon="alert-circle-outline" tint="red" diameter={56} />
        }
        title={t('tagManager.loadError')}
        message={t('common.errors.loadHint')}
        confirmLabel={t('common.tryAgain')}
        confirmVariant="primary"
        onConfirm={refetch}
        onCancel={dialogProps.onCancel}
      />
    );
  }
  if (!references) {
    return null;
  }
  const effects = listSentences(references).filter(Boolean).join(' ');
  return (
    <ConfirmDialog
      {...dialogProps}
      message={`${effects}\n\n${t('tagManager.snapshotNote')}`}
    />
  );
}
