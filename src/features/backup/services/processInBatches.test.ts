import { processInBatches } from './processInBatches';

const items = Array.from({ length: 250 }, (_value, index) => index);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes each item once, in order', async () => {
  const processBatch = jest.fn();

  await processInBatches(items, processBatch, () => {});

  expect(processBatch.mock.calls.flat(2)).toEqual(items);
});

test('reports progress and waits for the event loop after a slow batch', async () => {
  const processSlowBatch = jest.fn(() => jest.setSystemTime(Date.now() + 1000));
  const onProgress = jest.fn();
  let batchCountAtTimer;
  setTimeout(() => (batchCountAtTimer = processSlowBatch.mock.calls.length), 0);

  await Promise.all([
    processInBatches(items, processSlowBatch, onProgress),
    jest.runAllTimersAsync(),
  ]);

  expect(batchCountAtTimer).toBe(1);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8]);
});
