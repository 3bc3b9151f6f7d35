import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { CoinLogo } from '../../components/Coin/Coin';
import { BookGradient } from '../../components/Gradient/BookGradient';
import { useHeaderTopPadding } from '../../components/GradientHeader/GradientHeader';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { useStyles } from './styles';
import { usePasscodeMetrics } from './usePasscodeMetrics';

export interface PasscodeLayoutProps {
  title: string;
  hint: string;
  /** Replaces `hint`. */
  error?: string;
  /** Drawn below the hint. */
  indicator?: ReactNode;
  footnote?: string;
  onClose?: () => void;
  /** The content of the bottom panel. */
  children: ReactNode;
}

export function PasscodeLayout({
  title,
  hint,
  error,
  indicator,
  footnote,
  onClose,
  children,
}: PasscodeLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useHeaderTopPadding();
  const { logoDiameter, panelPadding } = usePasscodeMetrics();

  // useAnnouncement is silent while the app is locked.
  const announcement = `${title}. ${error ?? hint}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: top }]}>
        <BookGradient />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.headerContent}>
          {logoDiameter !== null && (
            <View style={styles.logo}>
              <CoinLogo diameter={logoDiameter} />
            </View>
          )}
          <AppText
            role="heading"
            variant="title"
            color="textOnHeader"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={styles.title}>
            {title}
          </AppText>
          <Message text={error ?? hint} isError={error !== undefined} />
          {indicator}
          <AppText
            variant="footnote"
            color="textOnHeaderSecondary"
            style={styles.footnote}>
            {footnote}
          </AppText>
        </ScrollView>
        {onClose && (
          <View style={[styles.closeButton, { top }]}>
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="header"
              onPress={onClose}
            />
          </View>
        )}
      </View>
      <View style={[styles.panel, panelPadding]}>{children}</View>
    </View>
  );
}

function Message({
  text,
  isError,
}: {
  text: string;
  isError: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      {isError && <Icon name="alert-circle" size={18} color="textOnHeader" />}
      <AppText
        variant={isError ? 'bodyStrong' : 'body'}
        color={isError ? 'textOnHeader' : 'textOnHeaderSecondary'}
        style={styles.messageText}>
        {text}
      </AppText>
    </View>
  );
}
