import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { CONTROL_MAX_FONT_SCALE, useScreenMetrics } from '../../styles/layout';
import { estimateTextWidth } from '../../styles/textWidth';
import { size, typography } from '../../styles/tokens';
import { BookSwitcher } from './BookSwitcher/BookSwitcher';
import { useStyles } from './styles';

/** The margins, the chevron and the month switcher. */
const RESERVED_WIDTH = 206;

/** The current book's name. A long one is smaller, on up to two lines. */
export function BookButton({ bookName }: { bookName: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useScreenMetrics();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const isLongName =
    estimateTextWidth(bookName, typography.title.fontSize) >
    width - RESERVED_WIDTH;
  return (
    <>
      <ScalePressable
        aria-label={bookName}
        accessibilityHint={t('home.switchBookHint')}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.bookButton}>
        <AppText
          variant={isLongName ? 'headline' : 'title'}
          color="textOnHeader"
          numberOfLines={isLongName ? 2 : 1}
          maxFontSizeMultiplier={isLongName ? 1 : CONTROL_MAX_FONT_SCALE}
          style={styles.bookName}>
          {bookName}
        </AppText>
        <View style={[styles.iconCircle, styles.chevronCircle]}>
          <Icon
            name="chevron-down"
            size={size.iconSmall}
            color="textOnHeader"
          />
        </View>
      </ScalePressable>
      {isSwitcherOpen && (
        <BookSwitcher onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
}
