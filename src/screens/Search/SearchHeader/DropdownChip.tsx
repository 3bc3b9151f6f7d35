import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip/Chip';
import { useScreenMetrics } from '../../../styles/layout';

interface DropdownChipProps {
  label: string;
  isActive: boolean;
  onPress: () => void;
}

/** A narrow screen omits the chevron, to keep the filters on one row. */
export function DropdownChip({
  label,
  isActive,
  onPress,
}: DropdownChipProps): ReactElement {
  const { isNarrow } = useScreenMetrics();
  return (
    <Chip
      label={label}
      variant={isActive ? 'primary' : 'header'}
      trailingIcon={isNarrow ? undefined : 'chevron-down'}
      onPress={onPress}
    />
  );
}
