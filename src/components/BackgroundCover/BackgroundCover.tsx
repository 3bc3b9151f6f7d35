import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { CoinLogo } from '../Coin/Coin';
import { BookGradient } from '../Gradient/BookGradient';
import { useStyles } from './styles';

/**
 * Fills its parent while the app is in the background with the lock on. The
 * phone draws its first frames after a return before JavaScript can lock.
 */
export function BackgroundCover(): ReactElement | null {
  const styles = useStyles();
  const isCovered = useAppSelector(state => state.lock.isCovered);
  if (!isCovered) {
    return null;
  }
  return (
    <View testID="backgroundCover" style={styles.cover}>
      <BookGradient />
      <View>
        <CoinLogo diameter={80} />
      </View>
    </View>
  );
}
