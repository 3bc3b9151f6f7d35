import type { ReactElement } from 'react';
import { formatTag } from '../../domain/tags';
import { getTagTintName } from '../../styles/tagColors';
import { Chip, type ChipProps } from '../Chip/Chip';

interface TagChipProps extends Omit<ChipProps, 'label' | 'tint' | 'variant'> {
  tagName: string;
}

export function TagChip({ tagName, ...chipProps }: TagChipProps): ReactElement {
  return (
    <Chip
      {...chipProps}
      label={formatTag(tagName)}
      tint={getTagTintName(tagName)}
    />
  );
}
