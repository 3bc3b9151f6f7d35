import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconIllustration } from '../../components/EmptyState/IconIllustration';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { MonthSwitcher } from '../../components/MonthSwitcher/MonthSwitcher';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import type { Budget } from '../../domain/types';
import { useCurrentBook } from '../../hooks/useBooks';
import { useBudgetProgress } from '../../hooks/useBudgets';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { BudgetEditor } from './BudgetEditor/BudgetEditor';
import { BudgetList } from './BudgetList';
import { BudgetsSummary } from './BudgetsSummary';

export function BudgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const book = useCurrentBook();
  const [month, selectMonth] = useSelectedMonth();
  const { data: budgets, isError, refetch } = useBudgetProgress(book.id, month);
  const [editorTarget, setEditorTarget] = useState<Budget | 'new' | null>(null);
  const hasBudgets = !isError && budgets !== undefined && budgets.length > 0;
  const newBudgetAction: ButtonProps = {
    label: t('budgets.newBudget'),
    icon: 'plus',
    onPress: () => setEditorTarget('new'),
  };

  function renderContent(): ReactElement {
    if (isError) {
      return (
        <LoadErrorState title={t('budgets.loadError')} onRetry={refetch} />
      );
    }
    if (!budgets) {
      return <SkeletonList rowCount={4} />;
    }
    if (!hasBudgets) {
      return (
        <EmptyState
          illustration={<IconIllustration icon="chart-donut" tint="pink" />}
          title={t('budgets.emptyTitle')}
          hint={t('budgets.emptyHint')}
          action={newBudgetAction}
        />
      );
    }
    return (
      <BudgetList
        budgets={budgets}
        currency={book.currency}
        month={month}
        onSelect={setEditorTarget}
      />
    );
  }

  return (
    <StackScreen
      title={t('settings.budgets')}
      headerTrailing={
        <MonthSwitcher month={month} onChangeMonth={selectMonth} />
      }
      headerContent={
        !isError && (
          <BudgetsSummary
            bookName={book.name}
            month={month}
            budgets={budgets}
          />
        )
      }
      footer={hasBudgets && <Button {...newBudgetAction} />}>
      {renderContent()}
      {editorTarget && budgets && (
        <BudgetEditor
          book={book}
          month={month}
          budget={editorTarget === 'new' ? null : editorTarget}
          allBudgets={budgets}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </StackScreen>
  );
}
