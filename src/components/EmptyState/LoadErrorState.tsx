import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { IconIllustration } from './IconIllustration';

interface LoadErrorStateProps {
  onRetry: () => void;
  /** Defaults to "Could not load entries". */
  title?: string;
}

export function LoadErrorState({
  onRetry,
  title,
}: LoadErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="alert-circle-outline" tint="red" />}
      title={title ?? t('common.errors.loadTitle')}
      hint={t('common.errors.loadHint')}
      action={{
        label: t('common.tryAgain'),
        icon: 'refresh',
        onPress: onRetry,
      }}
    />
  );
}
