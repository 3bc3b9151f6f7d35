import type { ReactElement } from 'react';
import { truncateText } from '../../domain/text';
import { getTagTintName } from '../../styles/tagColors';
import { size } from '../../styles/tokens';
import { IconCircle } from '../IconCircle/IconCircle';
import { getTagIcon } from './tagIcons';

interface TagAvatarProps {
  /** Null for an untagged entry. */
  tagName: string | null;
  diameter?: number;
}

export function TagAvatar({
  tagName,
  diameter = size.tagAvatarDiameter,
}: TagAvatarProps): ReactElement {
  if (tagName === null) {
    return <IconCircle tint="neutral" icon="pound" diameter={diameter} />;
  }
  return (
    <IconCircle
      tint={getTagTintName(tagName)}
      icon={getTagIcon(tagName)}
      character={truncateText(tagName.toUpperCase(), 1)}
      diameter={diameter}
    />
  );
}
