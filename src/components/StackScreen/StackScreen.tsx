import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useBottomPadding } from '../../styles/layout';
import { GradientHeader } from '../GradientHeader/GradientHeader';
import { HeaderTitleRow } from '../GradientHeader/HeaderTitleRow';
import { IconButton } from '../IconButton/IconButton';
import { styles } from './styles';

interface StackScreenProps {
  title: string;
  children: ReactNode;
  headerTrailing?: ReactNode;
  /** Drawn on the gradient, below the title row. */
  headerContent?: ReactNode;
  hasWatermark?: boolean;
  /** Stays fixed below the content. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualized list. */
  isScrollable?: boolean;
}

/** The layout of every screen that is pushed over the tabs. */
export function StackScreen({
  title,
  children,
  headerTrailing,
  headerContent,
  hasWatermark,
  footer,
  isScrollable = true,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <GradientHeader hasWatermark={hasWatermark}>
        <HeaderTitleRow
          title={title}
          leading={
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              variant="header"
              onPress={navigation.goBack}
            />
          }
          trailing={headerTrailing}
        />
        {headerContent}
      </GradientHeader>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom },
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}
