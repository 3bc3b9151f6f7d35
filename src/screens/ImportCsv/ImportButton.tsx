import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import type { ProgressMutation } from '../../hooks/useProgressMutation';
import type { ImportPlan } from '../../services/csv/types';

interface ImportButtonProps {
  /** Null until every question is answered. */
  plan: ImportPlan | null;
  isAnalyzing: boolean;
  mutation: ProgressMutation<ImportPlan, ImportPlan>;
}

export function ImportButton({
  plan,
  isAnalyzing,
  mutation,
}: ImportButtonProps): ReactElement {
  const { t } = useTranslation();

  function getLabel(): string {
    if (!plan) {
      return t('csvImport.import');
    }
    return plan.entryCount === 0
      ? t('csvImport.nothingToImport')
      : t('csvImport.importCount', { count: plan.entryCount });
  }

  return (
    <Button
      label={getLabel()}
      isDisabled={!plan?.entryCount}
      isBusy={isAnalyzing || mutation.isPending}
      busyLabel={mutation.progressLabel}
      onPress={() => plan && mutation.mutate(plan)}
    />
  );
}
