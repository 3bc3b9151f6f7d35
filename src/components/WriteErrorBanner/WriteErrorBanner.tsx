import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../Banner/Banner';

interface WriteErrorBannerProps {
  /** A mutation's `error`. Null renders nothing. */
  error: Error | null;
  style?: StyleProp<ViewStyle>;
}

export function WriteErrorBanner({
  error,
  style,
}: WriteErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={t('common.errors.writeTitle')}
      message={t('common.errors.writeHint')}
      style={style}
    />
  );
}
