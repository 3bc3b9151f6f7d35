import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Card } from '../../../components/Card/Card';
import { Icon } from '../../../components/Icon/Icon';
import { ListRow } from '../../../components/ListRow/ListRow';
import { Overlay } from '../../../components/Overlay/Overlay';
import { useOverlayProgress } from '../../../components/Overlay/OverlayLayer';
import { Scrim } from '../../../components/Overlay/Scrim';
import { canDeleteBook } from '../../../domain/books';
import type { Book } from '../../../domain/types';
import { useBooks } from '../../../hooks/useBooks';
import { useScreenMetrics } from '../../../styles/layout';
import { BookCard } from './BookCard';
import { useStyles } from './styles';

export type BookAction = 'edit' | 'delete';

interface BookMenuProps {
  book: Book;
  /** The distance from the screen's top edge to the book's card. */
  cardTop: number;
  onAction: (action: BookAction) => void;
  onClose: () => void;
}

const MENU_WIDTH = 200;

/** Below this fraction of the screen's height, the menu opens upwards. */
const FLIP_HEIGHT_RATIO = 0.55;

/** A context menu beside an undimmed copy of the card. Open while mounted. */
export function BookMenu(props: BookMenuProps): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <MenuPanel {...props} />
    </Overlay>
  );
}

function MenuPanel({
  book,
  cardTop,
  onAction,
  onClose,
}: BookMenuProps): ReactElement {
  const styles = useStyles();
  const { height } = useScreenMetrics();
  const progress = useOverlayProgress('fade');
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const opensUpwards = cardTop > height * FLIP_HEIGHT_RATIO;
  return (
    <>
      <Scrim progress={progress} onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={book.name}
        onAccessibilityEscape={onClose}
        pointerEvents="box-none"
        style={[styles.menuLayer, fadeStyle]}>
        <View style={[styles.aboveCard, { height: Math.max(cardTop, 0) }]}>
          {opensUpwards && <MenuItems onAction={onAction} />}
        </View>
        <View aria-hidden style={styles.cardCopy}>
          <BookCard book={book} />
        </View>
        {!opensUpwards && <MenuItems onAction={onAction} />}
      </Animated.View>
    </>
  );
}

function MenuItems({
  onAction,
}: Pick<BookMenuProps, 'onAction'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useScreenMetrics();
  const isDeletable = canDeleteBook(useBooks());
  const deleteColor = isDeletable ? 'expense' : 'onSurfaceVariant';
  return (
    <Card
      dividerInset={0}
      style={[styles.menu, { width: MENU_WIDTH * fontScale }]}>
      <ListRow
        title={t('common.edit')}
        trailing={<Icon name="pencil-outline" />}
        onPress={() => onAction('edit')}
      />
      <ListRow
        title={t('common.delete')}
        titleColor={deleteColor}
        subtitle={isDeletable ? undefined : t('books.deletion.lastBook')}
        trailing={<Icon name="trash-can-outline" color={deleteColor} />}
        isDisabled={!isDeletable}
        onPress={() => onAction('delete')}
      />
    </Card>
  );
}
