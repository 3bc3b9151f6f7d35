import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { getYear } from '../../domain/dates';
import type { RecurringRule } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { RuleRow } from './RuleRow';
import { RULE_ROW_INSET } from './styles';

interface RuleListProps {
  /** Sorted by next date, with the paused rules last. */
  rules: RecurringRule[];
  currency: string;
  onSelect: (ruleId: string) => void;
}

export function RuleList({
  rules,
  currency,
  onSelect,
}: RuleListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const currentYear = getYear(useToday());

  function getSectionTitle({ isPaused, nextDate }: RecurringRule): string {
    if (isPaused) {
      return t('recurring.paused');
    }
    const style = getYear(nextDate) === currentYear ? 'month' : 'monthYear';
    return t('recurring.nextInMonth', { month: formatDate(nextDate, style) });
  }

  const rulesByTitle = new Map<string, RecurringRule[]>();
  for (const rule of rules) {
    const title = getSectionTitle(rule);
    rulesByTitle.set(title, [...(rulesByTitle.get(title) ?? []), rule]);
  }

  return (
    <>
      {Array.from(rulesByTitle, ([title, sectionRules]) => (
        <View key={title}>
          <SectionHeader title={title} />
          <Card dividerInset={RULE_ROW_INSET}>
            {sectionRules.map(rule => (
              <RuleRow
                key={rule.id}
                rule={rule}
                currency={currency}
                onPress={() => onSelect(rule.id)}
              />
            ))}
          </Card>
        </View>
      ))}
    </>
  );
}
