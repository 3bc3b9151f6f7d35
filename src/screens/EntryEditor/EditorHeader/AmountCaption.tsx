import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { formatCalculation } from '../../../components/AmountInput/amountDisplay';
import { AppText } from '../../../components/AppText/AppText';
import { FieldError } from '../../../components/FieldError/FieldError';
import type { AmountExpression } from '../../../domain/amountExpression';
import type { EntryDraft } from '../../../domain/entryDraft';
import type { Book } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { CONTROL_MAX_FONT_SCALE } from '../../../styles/layout';
import { useStyles } from './styles';

interface AmountCaptionProps {
  book: Book;
  amount: AmountExpression;
}

/** The line above the amount: its error, the calculation or the book's name. */
export function AmountCaption({
  book,
  amount,
}: AmountCaptionProps): ReactElement {
  const styles = useStyles();
  const { errors } = useFormState<EntryDraft>({ name: 'amount' });
  const calculation = formatCalculation(useFormatter(), amount);
  return (
    <View style={styles.caption}>
      {errors.amount?.message ? (
        <FieldError
          message={errors.amount.message}
          style={styles.amountError}
        />
      ) : (
        <AppText
          color="textOnHeaderSecondary"
          numberOfLines={1}
          ellipsizeMode={calculation ? 'head' : 'tail'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={calculation !== null && styles.calculation}>
          {calculation ?? book.name}
        </AppText>
      )}
    </View>
  );
}
