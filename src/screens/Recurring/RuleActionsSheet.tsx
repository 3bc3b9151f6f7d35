import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Card } from '../../components/Card/Card';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ICON_ROW_INSET, ListRow } from '../../components/ListRow/ListRow';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { skipPastOccurrences } from '../../domain/recurrence';
import type { Book, RecurringRule } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToggleRulePause } from '../../hooks/useToggleRulePause';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch } from '../../store/hooks';
import { openEntryEditor } from '../../store/slices/entryEditorSlice';
import { DeleteRuleDialog } from '../EntryEditor/DeleteRuleDialog';
import { RuleRow } from './RuleRow';
import { useStyles } from './styles';

interface RuleActionsSheetProps {
  rule: RecurringRule;
  book: Book;
  onClose: () => void;
}

interface PauseRowProps {
  rule: RecurringRule;
  onPress: () => void;
}

export function RuleActionsSheet({
  rule,
  book,
  onClose,
}: RuleActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const togglePause = useToggleRulePause();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function editRule(): void {
    onClose();
    dispatch(openEntryEditor({ kind: 'recurringRule', rule }));
  }

  return (
    <BottomSheet title={t('recurring.sheetTitle')} onClose={onClose}>
      <View style={styles.sheetContent}>
        <Card isOutlined>
          <RuleRow rule={rule} currency={book.currency} />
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
        <DeleteRuleDialog
          rule={rule}
          book={book}
          onDeleted={onClose}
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
