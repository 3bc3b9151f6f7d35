import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CoinLogo } from '../../components/Coin/Coin';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useStyles } from './styles';

interface RecoveryScreenProps {
  failure: 'render' | 'open' | 'tooNew';
  onRetry: () => void;
}

/** Needs neither the database nor the store, since either may have failed. */
export function RecoveryScreen({
  failure,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<CoinLogo diameter={96} />}
          title={t(`common.errors.${failure}Title`)}
          hint={t(`common.errors.${failure}Hint`)}
          action={{
            label: t('common.tryAgain'),
            icon: 'refresh',
            onPress: onRetry,
          }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}
