import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconIllustration } from '../../components/EmptyState/IconIllustration';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { getMonthKey } from '../../domain/dates';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { useUpdateSettings } from '../../hooks/useSettings';
import { summarizeEntries } from '../../services/csv/summarizeEntries';
import type { ImportPlan } from '../../services/csv/types';
import { TargetTotals } from './TargetTotals';

export function ResultStep({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [, selectMonth] = useSelectedMonth();
  const { mutate: updateSettings, error } = useUpdateSettings();
  const title = t('csvImport.importedCount', { count: plan.entryCount });
  const targets = plan.targets.filter(target => target.entries.length > 0);
  useAnnouncement(title);

  function openLatestMonth(): void {
    const { lastDate } = summarizeEntries(targets[0].entries);
    if (lastDate) {
      selectMonth(getMonthKey(lastDate));
    }
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  const footer = (
    <>
      <WriteErrorBanner error={error} />
      <Button
        label={t('csvImport.showEntries')}
        onPress={() =>
          updateSettings(
            { currentBookId: targets[0].book.id },
            { onSuccess: openLatestMonth },
          )
        }
      />
    </>
  );
  return (
    <StackScreen title={t('settings.importCsv')} footer={footer}>
      <EmptyState
        illustration={<IconIllustration icon="check" tint="green" />}
        title={title}
        hint={t('csvImport.importedHint')}
      />
      {targets.map((target, index) => (
        <TargetTotals key={index} target={target} />
      ))}
    </StackScreen>
  );
}
