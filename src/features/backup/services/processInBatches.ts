const BATCH_SIZE = 100;
const TIME_SLICE_MS = 100;

/**
 * Processes `items` in order, and pauses after each time slice to report progress. `await` alone
 * would not let React render: validation and several file calls finish within the microtask queue.
 */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress: (fraction: number) => void,
): Promise<void> {
  onProgress(0);
  let sliceStartMs = Date.now();
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(startIndex / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
