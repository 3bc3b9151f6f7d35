import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText/AppText';
import { FittedText } from '../../../components/FittedText/FittedText';
import { ScalePressable } from '../../../components/ScalePressable/ScalePressable';
import { evaluateAmount } from '../../../domain/amountExpression';
import type { EditorTarget, EntryDraft } from '../../../domain/entryDraft';
import { getSignedAmount } from '../../../domain/money';
import { useFormatter } from '../../../hooks/useFormatter';
import { CONTROL_MAX_FONT_SCALE } from '../../../styles/layout';
import { useStyles } from './styles';
import { useDraftDate } from './useDraftDate';

interface DraftSummaryProps {
  target: EditorTarget;
  currency: string;
  onPress: () => void;
}

/** The amount, type and date, as a button that returns to the keypad. */
export function DraftSummary({
  target,
  currency,
  onPress,
}: DraftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control } = useFormContext<EntryDraft>();
  const [type, amount] = useWatch({ control, name: ['type', 'amount'] });
  const { dateLabel } = useDraftDate(target);
  const { formatSignedAmount } = useFormatter();
  const { amountMinor } = evaluateAmount(amount, currency);
  const text = formatSignedAmount(getSignedAmount(type, amountMinor), currency);
  return (
    <ScalePressable
      aria-label={t('editor.editAmount', { amount: text })}
      onPress={onPress}
      style={styles.summary}>
      <FittedText
        text={text}
        variant="title"
        color="textOnHeader"
        maxWidth="fill"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.centeredText}
      />
      <AppText
        variant="caption"
        color="textOnHeaderSecondary"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.centeredText}>
        {`${t(`common.${type}`)} · ${dateLabel}`}
      </AppText>
    </ScalePressable>
  );
}
