import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Book } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { FittedText } from '../FittedText/FittedText';
import { BookGradient } from '../Gradient/BookGradient';
import { DIAMETER, styles } from './styles';

/** The book's currency symbol on its gradient, for the start of a list row. */
export function BookAvatar({
  book,
}: {
  book: Pick<Book, 'color' | 'currency'>;
}): ReactElement {
  const { getCurrencySymbol } = useFormatter();
  return (
    <View aria-hidden style={styles.circle}>
      <BookGradient color={book.color} isCircle />
      <FittedText
        text={getCurrencySymbol(book.currency)}
        variant="labelStrong"
        maxWidth={DIAMETER - spacing.xs}
        maxFontSizeMultiplier={1}
        style={styles.symbol}
      />
    </View>
  );
}
