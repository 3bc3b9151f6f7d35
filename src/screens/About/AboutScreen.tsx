import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { CoinLogo } from '../../components/Coin/Coin';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { usePlatform } from '../../hooks/useServiceContext';
import { LicensesSheet } from './LicensesSheet';
import { styles } from './styles';

const PRIVACY_ROWS = [
  { name: 'local', icon: 'cellphone-lock' },
  { name: 'noSignIn', icon: 'account-off-outline' },
  { name: 'offline', icon: 'airplane' },
] as const;

function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = usePlatform().device;
  return (
    <View style={styles.identity}>
      <CoinLogo diameter={96} />
      <AppText variant="titleLarge" color="textOnHeader" style={styles.appName}>
        {t('settings.about.appName')}
      </AppText>
      <AppText variant="label" color="textOnHeaderSecondary">
        {t('settings.about.version', { version: appVersion })}
      </AppText>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StackScreen
      title={t('settings.about.title')}
      headerContent={<AppIdentity />}>
      <RowGroup title={t('settings.about.yourData')}>
        {PRIVACY_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`settings.about.${name}.title`)}
            subtitle={t(`settings.about.${name}.hint`)}
            leading={<IconCircle icon={icon} tint="green" />}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.about.legal')}>
        <ListRow
          title={t('settings.about.licenses')}
          leading={<IconCircle icon="file-document-outline" tint="violet" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <LicensesSheet onClose={() => setIsSheetOpen(false)} />}
    </StackScreen>
  );
}
