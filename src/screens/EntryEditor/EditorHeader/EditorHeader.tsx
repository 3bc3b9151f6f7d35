import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { BookGradient } from '../../../components/Gradient/BookGradient';
import { IconButton } from '../../../components/IconButton/IconButton';
import { SegmentedToggle } from '../../../components/SegmentedToggle/SegmentedToggle';
import type { EditorTarget, EntryDraft } from '../../../domain/entryDraft';
import type { Book } from '../../../domain/types';
import {
  CONTROL_MAX_FONT_SCALE,
  useScreenMetrics,
} from '../../../styles/layout';
import { useEditorLayout } from '../useEditorLayout';
import { DraftSummary } from './DraftSummary';
import { useStyles } from './styles';

interface EditorHeaderProps {
  target: EditorTarget;
  book: Book;
  /** Above the system keyboard, a summary and Save replace the controls. */
  isCollapsed: boolean;
  isSaving: boolean;
  dragGesture: PanGesture;
  onClose: () => void;
  onExpand: () => void;
  onSave: () => void;
  /** Shown below the title row unless `isCollapsed`. */
  children: ReactNode;
}

const TYPE_OPTIONS = [
  { value: 'expense', icon: 'arrow-top-right' },
  { value: 'income', icon: 'arrow-bottom-left' },
] as const;

export function EditorHeader({
  target,
  book,
  isCollapsed,
  isSaving,
  dragGesture,
  onClose,
  onExpand,
  onSave,
  children,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useEditorLayout();
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        collapsable={false}
        style={[
          styles.header,
          !isCollapsed && styles.expandedHeader,
          isShort && !isCollapsed && styles.shortHeader,
        ]}>
        <BookGradient color={book.color} />
        <View style={[styles.handle, isShort && styles.shortHandle]} />
        <View style={styles.titleRow}>
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="header"
            onPress={onClose}
          />
          {isCollapsed ? (
            <>
              <DraftSummary
                target={target}
                currency={book.currency}
                onPress={onExpand}
              />
              <Button
                label={t('common.save')}
                isCompact
                isBusy={isSaving}
                onPress={onSave}
              />
            </>
          ) : (
            <>
              <TypeToggle />
              <AppText
                variant="labelStrong"
                color="textOnHeaderSecondary"
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                style={styles.currency}>
                {book.currency}
              </AppText>
            </>
          )}
        </View>
        {!isCollapsed && children}
      </View>
    </GestureDetector>
  );
}

function TypeToggle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useScreenMetrics();
  const { field } = useController<EntryDraft, 'type'>({ name: 'type' });
  return (
    <SegmentedToggle
      options={TYPE_OPTIONS.map(({ value, icon }) => ({
        value,
        label: t(`common.${value}`),
        icon: isNarrow ? undefined : icon,
      }))}
      selectedValue={field.value}
      onChange={field.onChange}
      isOnHeader
      style={styles.typeToggle}
    />
  );
}
