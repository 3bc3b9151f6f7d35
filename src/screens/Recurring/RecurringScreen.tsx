import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconIllustration } from '../../components/EmptyState/IconIllustration';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { IconButton } from '../../components/IconButton/IconButton';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useCurrentBook } from '../../hooks/useBooks';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { useRecurringRules } from '../../hooks/useRecurringRules';
import { RuleActionsSheet } from './RuleActionsSheet';
import { RuleList } from './RuleList';
import { UpcomingSummary } from './UpcomingSummary';

export function RecurringScreen(): ReactElement {
  const { t } = useTranslation();
  const book = useCurrentBook();
  const openNewEntry = useOpenNewEntry();
  const { data: rules, isError, refetch } = useRecurringRules(book.id);
  const [selectedRuleId, setSelectedRuleId] = useState<string | null>(null);
  const selectedRule = rules?.find(rule => rule.id === selectedRuleId);
  const hasSummary = !isError && rules?.length !== 0;
  const addAction = {
    label: t('common.addEntry'),
    icon: 'plus',
    onPress: () => openNewEntry({ frequency: 'monthly' }),
  } as const;

  function renderContent(): ReactElement {
    if (isError) {
      return <LoadErrorState onRetry={refetch} />;
    }
    if (!rules) {
      return <SkeletonList rowCount={4} />;
    }
    if (rules.length === 0) {
      return (
        <EmptyState
          illustration={<IconIllustration icon="repeat" tint="blue" />}
          title={t('recurring.emptyTitle')}
          hint={t('recurring.emptyHint', { book: book.name })}
          action={addAction}
        />
      );
    }
    return (
      <RuleList
        rules={rules}
        currency={book.currency}
        onSelect={setSelectedRuleId}
      />
    );
  }

  return (
    <StackScreen
      title={t('recurring.title')}
      hasWatermark={hasSummary}
      headerTrailing={
        hasSummary && <IconButton {...addAction} variant="primary" />
      }
      headerContent={
        hasSummary && <UpcomingSummary rules={rules} book={book} />
      }>
      {renderContent()}
      {selectedRule && (
        <RuleActionsSheet
          rule={selectedRule}
          book={book}
          onClose={() => setSelectedRuleId(null)}
        />
      )}
    </StackScreen>
  );
}
