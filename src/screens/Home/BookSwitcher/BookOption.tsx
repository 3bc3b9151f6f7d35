import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { ScalePressable } from '../../../components/ScalePressable/ScalePressable';
import { canDeleteBook } from '../../../domain/books';
import type { Book } from '../../../domain/types';
import { useBooks, useCurrentBook } from '../../../hooks/useBooks';
import { BookCard } from './BookCard';
import type { BookAction } from './BookMenu';
import { useStyles } from './styles';

interface BookOptionProps {
  book: Book;
  onPress: () => void;
  /** Receives the distance from the screen's top edge to the card. */
  onLongPress: (cardTop: number) => void;
  onAction: (action: BookAction) => void;
}

export function BookOption({
  book,
  onPress,
  onLongPress,
  onAction,
}: BookOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrent = useCurrentBook().id === book.id;
  const actions: BookAction[] = canDeleteBook(useBooks())
    ? ['edit', 'delete']
    : ['edit'];
  const longPressGesture = useLongPressGesture({
    onActivate: event => {
      scheduleOnRN(onLongPress, event.absoluteY - event.y);
    },
  });
  return (
    <GestureDetector gesture={longPressGesture} touchAction="pan-y">
      <View collapsable={false}>
        <ScalePressable
          aria-selected={isCurrent}
          accessibilityActions={actions.map(name => ({
            name,
            label: t(`common.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = actions.find(
              name => name === nativeEvent.actionName,
            );
            if (action) {
              onAction(action);
            }
          }}
          onPress={() => onPress()}>
          {isCurrent && <View style={styles.selectionRing} />}
          <BookCard book={book} />
        </ScalePressable>
      </View>
    </GestureDetector>
  );
}
