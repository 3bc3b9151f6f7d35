import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useBooks } from '../../hooks/useBooks';
import { useSaveAppearance } from '../../hooks/useSaveAppearance';
import { usePlatform } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { getWidgetBook } from '../../services/widget/widgetBook';
import { AppearanceRow } from './AppearanceRow';
import { useStyles } from './styles';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { appVersion } = usePlatform().device;
  const widgetBook = getWidgetBook(useBooks(), useSettings());
  const saveAppearance = useSaveAppearance();
  return (
    <>
      <RowGroup title={t('settings.general')}>
        <ListRow
          title={t('settings.widgetBook')}
          value={widgetBook.name}
          leading={<IconCircle icon="widgets-outline" tint="lime" />}
          onPress={() => navigation.navigate('Widget')}
        />
        <AppearanceRow onSelect={saveAppearance.mutate} />
        <ListRow
          title={t('settings.about.title')}
          value={t('settings.about.version', { version: appVersion })}
          leading={<IconCircle icon="information-outline" tint="lime" />}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <WriteErrorBanner error={saveAppearance.error} style={styles.error} />
    </>
  );
}
