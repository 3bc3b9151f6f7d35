import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Card } from '../../components/Card/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ICON_ROW_INSET, ListRow } from '../../components/ListRow/ListRow';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { skipPastOccurrences } from '../../domain/recurrence';
import type { RecurringRule } from '../../domain/types';
import { useDeleteRecurringRule } from '../../hooks/useDeleteRecurringRule';
import { useFormatter } from '../../hooks/useFormatter';
import { useToggleRulePause } from '../../hooks/useToggleRulePause';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch } from '../../store/hooks';
import { openEntryEditor } from '../../store/slices/entryEditorSlice';
import { RuleRow } from './RuleRow';
import { useStyles } from './styles';

interface RuleActionsSheetProps {
  rule: RecurringRule;
  currency: string;
  onClose: () => void;
}

interface PauseRowProps {
  rule: RecurringRule;
  onPress: () => void;
}

export function RuleActionsSheet({
  rule,
  currency,
  onClose,
}: RuleActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const togglePause = useToggleRulePause();
  const deleteRule = useDeleteRecurringRule();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function editRule(): void {
    onClose();
    dispatch(openEntryEditor({ kind: 'recurringRule', rule }));
  }

  return (
    <BottomSheet title={t('recurring.sheetTitle')} onClose={onClose}>
      <View style={styles.sheetContent}>
        <Card isOutlined>
          <RuleRow rule={rule} currency={currency} />
        </Card>
        <WriteErrorBanner error={togglePause.error} />
        <Card isOutlined dividerInset={ICON_ROW_INSET}>
          <ListRow
            title={t('common.edit')}
            subtitle={t('recurring.editHint')}
            leading={<IconCircle icon="pencil-outline" tint="blue" />}
            onPress={editRule}
          />
          <PauseRow
            rule={rule}
            onPress={() => togglePause.mutate(rule, { onSuccess: onClose })}
          />
          <ListRow
            title={t('common.delete')}
            titleColor="expense"
            leading={<IconCircle icon="trash-can-outline" tint="red" />}
            trailing={null}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </Card>
      </View>
      {isDeleteDialogOpen && (
        <ConfirmDialog
          title={t('recurring.deleteTitle')}
          message={t('recurring.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={deleteRule.isPending}
          error={deleteRule.error}
          onConfirm={() => deleteRule.mutate(rule.id, { onSuccess: onClose })}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </BottomSheet>
  );
}

function PauseRow({ rule, onPress }: PauseRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { nextDate } = skipPastOccurrences(rule, useToday());
  const rowProps = rule.isPaused
    ? {
        title: t('recurring.resume'),
        subtitle: t('recurring.resumeHint', {
          date: formatDate(nextDate, 'monthDay'),
        }),
        leading: <IconCircle icon="play" tint="green" />,
      }
    : {
        title: t('recurring.pause'),
        subtitle: t('recurring.pauseHint'),
        leading: <IconCircle icon="pause" tint="amber" />,
      };
  return <ListRow {...rowProps} trailing={null} onPress={onPress} />;
}
