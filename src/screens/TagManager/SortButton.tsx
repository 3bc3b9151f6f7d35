import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip/Chip';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { useScreenMetrics } from '../../styles/layout';
import { size } from '../../styles/tokens';
import type { TagSortOrder } from './tagListOrder';

interface SortButtonProps {
  sortOrder: TagSortOrder;
  onChange: (sortOrder: TagSortOrder) => void;
}

const ICON = 'swap-vertical';

/** Shows only its icon where a label would wrap the screen's title. */
export function SortButton({
  sortOrder,
  onChange,
}: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isLargeText } = useScreenMetrics();
  const label = t(`tagManager.sortOrders.${sortOrder}`);
  const accessibleName = t('tagManager.sortButton', { order: label });

  function toggleSortOrder(): void {
    onChange(sortOrder === 'usage' ? 'name' : 'usage');
  }

  return isNarrow || isLargeText ? (
    <IconButton
      icon={ICON}
      label={accessibleName}
      variant="header"
      onPress={toggleSortOrder}
    />
  ) : (
    <Chip
      variant="header"
      label={label}
      accessibleName={accessibleName}
      leading={<Icon name={ICON} size={size.iconSmall} color="textOnHeader" />}
      onPress={toggleSortOrder}
    />
  );
}
