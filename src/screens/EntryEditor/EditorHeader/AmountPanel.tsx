import { memo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getMaskedAmount } from '../../../components/AmountInput/amountDisplay';
import { AmountInput } from '../../../components/AmountInput/AmountInput';
import type { AmountKey } from '../../../domain/amountExpression';
import type { EditorTarget, EntryDraft } from '../../../domain/entryDraft';
import type { Book } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import type { AnimatedViewStyle } from '../../../styles/animation';
import { estimateTextWidth } from '../../../styles/textWidth';
import { useEditorLayout } from '../useEditorLayout';
import { AmountCaption } from './AmountCaption';
import { DateControl } from './DateControl';
import { RepeatControl } from './RepeatControl';
import { useStyles } from './styles';

interface AmountFieldProps {
  book: Book;
  shakeStyle: AnimatedViewStyle;
  onKeyPress: (key: AmountKey) => void;
}

interface AmountPanelProps extends AmountFieldProps {
  target: EditorTarget;
}

/** Beside the date, a smaller amount than this moves the date to a new line. */
const MIN_INLINE_FONT_SIZE = 22;

export const AmountPanel = memo(function AmountAndSchedule({
  target,
  ...fieldProps
}: AmountPanelProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useEditorLayout();
  // Repeating an entry that a rule posted would start a second rule.
  const canRepeat = !(target.kind === 'entry' && target.entry.isRecurring);
  return (
    <View style={[styles.amountPanel, isShort && styles.inlineAmountPanel]}>
      <AmountField {...fieldProps} />
      <View style={styles.scheduleControls}>
        <DateControl target={target} />
        {canRepeat && <RepeatControl target={target} />}
      </View>
    </View>
  );
});

function AmountField({
  book,
  shakeStyle,
  onKeyPress,
}: AmountFieldProps): ReactElement {
  const styles = useStyles();
  const { isCompact, isShort } = useEditorLayout();
  const { control } = useFormContext<EntryDraft>();
  const [type, amount] = useWatch({ control, name: ['type', 'amount'] });
  const { text } = getMaskedAmount(useFormatter(), amount, book.currency, type);
  const inlineStyle = {
    flexGrow: 1,
    flexBasis: estimateTextWidth(text, MIN_INLINE_FONT_SIZE),
  };
  return (
    <>
      <AmountCaption book={book} amount={amount} />
      <Animated.View
        style={[isShort ? inlineStyle : styles.stackedAmount, shakeStyle]}>
        <AmountInput
          expression={amount}
          currency={book.currency}
          type={type}
          variant={isCompact ? 'display' : 'amountInput'}
          isOnHeader
          onKeyPress={onKeyPress}
        />
      </Animated.View>
    </>
  );
}
