import type { ProgressListener } from '../domain/types';

/** Rows per SQL statement, file append or validation step. */
export const BATCH_SIZE = 2000;

/** Lets pending input events and renders run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Passes `items` to `processBatch` in slices, yielding between slices. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    const batch = items.slice(index, index + BATCH_SIZE);
    await processBatch(batch, index);
    onProgress?.((index + batch.length) / items.length);
  }
}
