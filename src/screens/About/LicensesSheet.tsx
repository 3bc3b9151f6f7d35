import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Card } from '../../components/Card/Card';
import { ListRow, TEXT_ROW_INSET } from '../../components/ListRow/ListRow';
import notices from './licenses.json';

export function LicensesSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [selectedNotice, setSelectedNotice] =
    useState<(typeof notices)[number]>();
  return (
    <>
      <BottomSheet
        isFullHeight
        title={t('settings.about.licenses')}
        onClose={onClose}>
        <Card isOutlined dividerInset={TEXT_ROW_INSET}>
          {notices.map(notice => (
            <ListRow
              key={notice.sourcePath}
              title={notice.name}
              subtitle={[notice.version, notice.license]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => setSelectedNotice(notice)}
            />
          ))}
        </Card>
      </BottomSheet>
      {selectedNotice && (
        <BottomSheet
          isFullHeight
          title={selectedNotice.name}
          onClose={() => setSelectedNotice(undefined)}>
          <AppText selectable variant="paragraph">
            {selectedNotice.text}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
