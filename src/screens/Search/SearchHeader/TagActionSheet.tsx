import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet/BottomSheet';
import { Card } from '../../../components/Card/Card';
import { IconCircle } from '../../../components/IconCircle/IconCircle';
import { ICON_ROW_INSET, ListRow } from '../../../components/ListRow/ListRow';
import {
  excludeTag,
  includeTag,
  removeTag,
  type SearchFilter,
} from '../../../domain/searchFilter';
import { formatTag } from '../../../domain/tags';
import { useAppDispatch } from '../../../store/hooks';
import { updateSearch } from '../../../store/slices/searchSlice';

interface TagActionSheetProps {
  filter: SearchFilter;
  tagName: string;
  onClose: () => void;
}

const TAG_ACTIONS = {
  include: { icon: 'plus', tint: 'green', changeFilter: includeTag },
  exclude: { icon: 'minus', tint: 'amber', changeFilter: excludeTag },
  remove: { icon: 'close', tint: 'neutral', changeFilter: removeTag },
} as const;

export function TagActionSheet({
  filter,
  tagName,
  onClose,
}: TagActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isExcluded = filter.excludedTagNames.includes(tagName);

  function renderAction(actionName: keyof typeof TAG_ACTIONS): ReactElement {
    const { icon, tint, changeFilter } = TAG_ACTIONS[actionName];
    return (
      <ListRow
        title={t(`search.tagActions.${actionName}`)}
        subtitle={t(`search.tagActionHints.${actionName}`)}
        leading={<IconCircle icon={icon} tint={tint} />}
        trailing={null}
        onPress={() => {
          onClose();
          dispatch(updateSearch(changeFilter(filter, tagName)));
        }}
      />
    );
  }

  return (
    <BottomSheet title={formatTag(tagName)} onClose={onClose}>
      <Card isOutlined dividerInset={ICON_ROW_INSET}>
        {renderAction(isExcluded ? 'include' : 'exclude')}
        {renderAction('remove')}
      </Card>
    </BottomSheet>
  );
}
