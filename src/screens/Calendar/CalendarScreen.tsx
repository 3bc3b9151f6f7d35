import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { HeaderTitleRow } from '../../components/GradientHeader/HeaderTitleRow';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientHeader>
      <HeaderTitleRow title={t('common.tabs.Calendar')} />
    </GradientHeader>
  );
}
