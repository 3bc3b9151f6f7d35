import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { ListRow, TEXT_ROW_INSET } from '../../components/ListRow/ListRow';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import {
  OPTIONAL_SKIP_REASONS,
  type ImportPlan,
  type Question,
} from '../../services/csv/types';
import { CurrencyPicker } from '../../components/CurrencyPicker/CurrencyPicker';
import { getQuestionName, listChoiceOptions } from './messages';
import { OptionRow } from './OptionRow';
import type { ImportForm } from './useImportForm';

interface ReadingOptionsProps {
  questions: Question[];
  plan: ImportPlan | null;
  form: ImportForm;
  encodingRow: ReactElement;
}

/** Lists every guess and answer that affects this file, for changing. */
export function ReadingOptions({
  questions,
  plan,
  form,
  encodingRow,
}: ReadingOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { defaultCurrency, disabledSkipReasons } = form.options;
  const foundReasons = useMemo(
    () => new Set(plan?.skippedRows.map(row => row.reason)),
    [plan],
  );
  const switchReasons = OPTIONAL_SKIP_REASONS.filter(
    reason => foundReasons.has(reason) || disabledSkipReasons.includes(reason),
  );
  const answeredQuestions = questions.filter(question => question.answer);
  return (
    <>
      <SectionHeader title={t('csvImport.options')} />
      <Card dividerInset={TEXT_ROW_INSET}>
        {answeredQuestions.map(question => (
          <OptionRow
            key={question.key}
            title={getQuestionName(t, question)}
            options={listChoiceOptions(t, question)}
            selectedValue={question.answer}
            onSelect={answer => form.setAnswer(question, answer)}
          />
        ))}
        {plan?.targets.some(target => target.isCurrencyAssumed) && (
          <ListRow
            title={t('csvImport.defaultCurrency')}
            value={defaultCurrency}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {encodingRow}
        {switchReasons.map(reason => (
          <SwitchRow
            key={reason}
            title={t(`csvImport.skipSwitches.${reason}`)}
            isOn={!disabledSkipReasons.includes(reason)}
            onChange={isOn => form.setSkipEnabled(reason, isOn)}
          />
        ))}
      </Card>
      {isPickerOpen && (
        <CurrencyPicker
          selectedCode={defaultCurrency}
          onSelect={form.setDefaultCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
