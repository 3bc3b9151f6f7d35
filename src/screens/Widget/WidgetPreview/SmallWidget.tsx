import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinLogo } from '../../../components/Coin/Coin';
import { BookGradient } from '../../../components/Gradient/BookGradient';
import type { WidgetSnapshot } from '../../../platform/widget';
import { BalanceColumn } from './BalanceColumn';
import { useStyles } from './styles';

export function SmallWidget({
  snapshot,
}: {
  snapshot: WidgetSnapshot;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={t('widget.smallPreview')}
      style={[styles.widget, styles.smallWidget]}>
      <BookGradient color={snapshot.color} />
      <BalanceColumn snapshot={snapshot} corner={<CoinLogo diameter={28} />} />
    </View>
  );
}
