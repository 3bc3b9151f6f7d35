import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { radius } from '../../styles/tokens';
import { useStyles } from './styles';

export function RankingSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Skeleton
        width="100%"
        height={226}
        borderRadius={radius.card}
        color="surface"
        style={styles.chartSkeleton}
      />
      <SkeletonList rowCount={4} />
    </>
  );
}
