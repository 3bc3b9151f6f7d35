import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TintName } from '../../styles/tagColors';
import type { IconName } from '../Icon/Icon';
import { IconCircle } from '../IconCircle/IconCircle';
import { useStyles } from './styles';

interface IconIllustrationProps {
  icon: IconName;
  tint: TintName;
}

export function IconIllustration({
  icon,
  tint,
}: IconIllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <IconCircle icon={icon} tint={tint} diameter={96} />
      <View style={styles.topAccent}>
        <IconCircle icon="pound" tint="amber" diameter={36} />
      </View>
      <View style={styles.bottomAccent}>
        <IconCircle icon="pound" tint="teal" diameter={28} />
      </View>
    </View>
  );
}
