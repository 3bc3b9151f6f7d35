import type { TFunction } from 'i18next';
import { getChangeRatio } from '../../../domain/money';
import type { ChartBar } from '../../../domain/ranking';
import type { EntryType } from '../../../domain/types';
import type { NumberFormatter } from '../../../locales/numberFormatter';
import type { ColorName } from '../../../styles/theme';

/** Less spending and more income have the income colour. */
export function describeChange(
  t: TFunction,
  { formatSignedPercent }: NumberFormatter,
  bar: ChartBar,
  type: EntryType,
): { text: string; color: ColorName } {
  const ratio = getChangeRatio(bar.totalMinor, bar.previousMinor);
  if (ratio === null) {
    return { text: t('ranking.new'), color: 'onSurfaceVariant' };
  }
  if (ratio === 0) {
    return { text: t('ranking.same'), color: 'onSurfaceVariant' };
  }
  const isImprovement = type === 'income' ? ratio > 0 : ratio < 0;
  return {
    text: formatSignedPercent(ratio),
    color: isImprovement ? 'income' : 'expense',
  };
}
