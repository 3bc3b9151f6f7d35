import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { getSignedAmount } from '../../domain/money';
import { formatTag } from '../../domain/tags';
import { useFormatter } from '../../hooks/useFormatter';
import { FittedText } from '../FittedText/FittedText';
import { TagAvatar } from '../TagAvatar/TagAvatar';
import { CaptionLine } from './CaptionLine';
import { NoteLine } from './NoteLine';
import { getEntryTitle, type RowEntry } from './rowEntry';
import { useStyles } from './styles';
import { TagBadges } from './TagBadges';
import { useRowLayout } from './useRowLayout';

export { ENTRY_ROW_INSET } from './styles';

export interface EntryRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  entry: RowEntry;
  currency: string;
  /** Shown under the amount. */
  caption?: string;
  /** A `Book.color`, drawn as a dot after `caption`. */
  bookColor?: string;
  /** Its first match in the note is bold. */
  searchText?: string;
  /** Replaces the 40-wide tag avatar. */
  leading?: ReactNode;
  /** What `leading` shows, for screen readers. */
  leadingLabel?: string;
  /** Dims the amount, as for a paused rule. */
  isMuted?: boolean;
  onPress?: () => void;
}

const AMOUNT_COLORS = { income: 'income', expense: 'onSurface' } as const;

/** A row for a card that spans the screen between its margins. */
export function EntryRow({
  entry,
  currency,
  caption,
  bookColor,
  searchText,
  leading = <TagAvatar tagName={entry.tagNames[0] ?? null} />,
  leadingLabel,
  isMuted,
  onPress,
  ...accessibilityProps
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSignedAmount } = useFormatter();
  const amountText = formatSignedAmount(
    getSignedAmount(entry.type, entry.amountMinor),
    currency,
  );
  const { isStacked, figuresMaxWidth, badgesMaxWidth } = useRowLayout(
    amountText,
    caption,
  );
  const accessibleName = [
    getEntryTitle(t, entry),
    amountText,
    ...entry.tagNames.map(formatTag),
    caption,
    leadingLabel,
    entry.isRecurring && t('entries.recurring'),
  ]
    .filter(Boolean)
    .join(', ');

  const figures = (
    <View
      style={[!isStacked && styles.sideFigures, { maxWidth: figuresMaxWidth }]}>
      <FittedText
        text={amountText}
        variant="bodyStrong"
        color={isMuted ? 'onSurfaceVariant' : AMOUNT_COLORS[entry.type]}
        maxWidth={figuresMaxWidth}
      />
      {caption !== undefined && (
        <CaptionLine caption={caption} bookColor={bookColor} />
      )}
    </View>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <NoteLine entry={entry} searchText={searchText} />
        {entry.tagNames.length > 0 && (
          <TagBadges tagNames={entry.tagNames} maxWidth={badgesMaxWidth} />
        )}
        {isStacked && figures}
      </View>
      {!isStacked && figures}
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibleName} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...accessibilityProps}
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}>
      {content}
    </Pressable>
  );
}
