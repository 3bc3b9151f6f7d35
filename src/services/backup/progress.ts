import type { ProgressListener } from '../../domain/types';

/** Maps one step's progress onto the part of the whole from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}

/** Returns a function that reports `count` more of `totalCount` units done. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener | undefined,
): (count: number) => void {
  let completedCount = 0;
  return count => {
    completedCount += count;
    onProgress?.(completedCount / totalCount);
  };
}
