import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns the screen reader's text for a `TotalText` with the same props. */
export function useTotalLabel(
  amountMinor: number | undefined,
  currency: string,
  hasError: boolean,
): string {
  const { t } = useTranslation();
  const { formatSignedAmount } = useFormatter();
  if (hasError) {
    return t('home.unavailable');
  }
  return amountMinor === undefined
    ? t('common.loading')
    : formatSignedAmount(amountMinor, currency);
}
