import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { ChoiceList } from './ChoiceList';
import {
  describeBlockedAnalysis,
  listChoiceOptions,
  type BlockedAnalysis,
} from './messages';
import { useStyles } from './styles';
import type { ImportForm } from './useImportForm';

interface OpenQuestionProps {
  analysis: BlockedAnalysis;
  form: ImportForm;
}

export function OpenQuestion({
  analysis,
  form,
}: OpenQuestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Banner
        tone="info"
        {...describeBlockedAnalysis(t, analysis)}
        style={styles.block}
      />
      {analysis.status === 'openQuestion' && (
        <ChoiceList
          options={listChoiceOptions(t, analysis.question)}
          selectedValue={form.options.answers[analysis.question.key]}
          onSelect={answer => form.setAnswer(analysis.question, answer)}
        />
      )}
    </>
  );
}
