import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './styles';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Shows Back instead of Close, for a sheet that covers another one. */
  hasBackButton?: boolean;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
  hasBackButton,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.header}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            variant="secondary"
            onPress={onClose}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="label"
              color="onSurfaceVariant"
              style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
        </View>
        {!hasBackButton && (
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="secondary"
            onPress={onClose}
          />
        )}
      </View>
    </>
  );
}
