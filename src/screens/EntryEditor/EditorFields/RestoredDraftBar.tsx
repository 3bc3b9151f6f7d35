import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Icon } from '../../../components/Icon/Icon';
import { ScalePressable } from '../../../components/ScalePressable/ScalePressable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CONTROL_MAX_FONT_SCALE } from '../../../styles/layout';
import { useStyles } from './styles';

export function RestoredDraftBar({
  onDiscard,
}: {
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('editor.draftRestored'));
  return (
    <View style={styles.draftBar}>
      <Icon name="history" color="accent" />
      <AppText
        variant="label"
        color="accent"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.draftMessage}>
        {t('editor.draftRestored')}
      </AppText>
      <ScalePressable onPress={() => onDiscard()} style={styles.discardButton}>
        <AppText
          variant="labelStrong"
          color="accent"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {t('editor.discard')}
        </AppText>
      </ScalePressable>
    </View>
  );
}
