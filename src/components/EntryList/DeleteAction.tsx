import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { useStyles } from './styles';

/** The button behind a swiped row. */
export function DeleteAction({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.actionLayer}>
      <ScalePressable
        aria-label={t('common.delete')}
        onPress={() => onPress()}
        style={styles.deleteAction}>
        <Icon name="trash-can-outline" color="onDestructive" />
        <AppText
          variant="captionStrong"
          color="onDestructive"
          allowFontScaling={false}>
          {t('common.delete')}
        </AppText>
      </ScalePressable>
    </View>
  );
}
