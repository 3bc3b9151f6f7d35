import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountKeypad } from '../../components/AmountKeypad/AmountKeypad';
import { Button } from '../../components/Button/Button';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import type { AmountKey } from '../../domain/amountExpression';
import { useBottomPadding, useScreenMetrics } from '../../styles/layout';
import { styles } from './styles';
import { useEditorLayout } from './useEditorLayout';

interface EditorFooterProps {
  currency: string;
  isSaving: boolean;
  saveError: Error | null;
  canDelete: boolean;
  onKeyPress: (key: AmountKey) => void;
  onDelete: () => void;
  onSave: () => void;
}

/** The keypad and the buttons, which stay fixed while the fields scroll. */
export function EditorFooter({
  currency,
  isSaving,
  saveError,
  canDelete,
  onKeyPress,
  onDelete,
  onSave,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isShort } = useEditorLayout();
  const { isLargeText } = useScreenMetrics();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[styles.footer, isShort && styles.shortFooter, { paddingBottom }]}>
      <AmountKeypad
        currency={currency}
        isCompact={isCompact}
        onKeyPress={onKeyPress}
      />
      <WriteErrorBanner error={saveError} />
      <View style={styles.buttons}>
        {canDelete && (
          <Button
            label={t('common.delete')}
            icon={isLargeText ? undefined : 'trash-can-outline'}
            variant="destructiveTonal"
            isCompact={isShort}
            onPress={onDelete}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          isCompact={isShort}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}
