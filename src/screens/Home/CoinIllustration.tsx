import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { CoinLogo } from '../../components/Coin/Coin';
import { formatTag } from '../../domain/tags';
import { getTint } from '../../styles/tagColors';
import { useTheme } from '../../styles/theme';
import { useStyles } from './styles';

const TAGS = [
  {
    name: 'coffee',
    tint: 'amber',
    rotate: '-9deg',
    position: { top: 18, left: 10 },
  },
  {
    name: 'rent',
    tint: 'violet',
    rotate: '8deg',
    position: { top: 10, right: 24 },
  },
  {
    name: 'groceries',
    tint: 'green',
    rotate: '6deg',
    position: { bottom: 20, left: -4 },
  },
  {
    name: 'friends',
    tint: 'pink',
    rotate: '-7deg',
    position: { bottom: 22, right: 8 },
  },
] as const;

/** The app's coin, surrounded by four starter tags. */
export function CoinIllustration(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.illustration}>
      <View style={styles.illustrationDisc}>
        <CoinLogo diameter={104} />
      </View>
      {TAGS.map(({ name, tint, rotate, position }) => {
        const { background, text } = getTint(theme, tint);
        return (
          <View
            key={name}
            style={[
              styles.illustrationTag,
              position,
              { backgroundColor: background, transform: [{ rotate }] },
            ]}>
            <AppText
              variant="labelStrong"
              allowFontScaling={false}
              style={{ color: text }}>
              {formatTag(t(`common.starterTags.${name}`))}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
