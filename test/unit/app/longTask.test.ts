import { createProgressReporter, TaskCancelledError } from '../../../src/utils/longTask';

afterEach(() => jest.restoreAllMocks());

test('progress is shown once for each 30 ms of work', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(new AbortController().signal, onProgress);
  const nowSpy = jest.spyOn(performance, 'now');

  for (let elapsedMs = 0; elapsedMs < 100; elapsedMs += 10) {
    nowSpy.mockReturnValue(elapsedMs);
    await reportProgress(elapsedMs / 100);
  }

  expect(onProgress.mock.calls).toEqual([[0], [0.3], [0.6], [0.9]]);
});

test('a cancelled task stops within its current slice', async () => {
  jest.spyOn(performance, 'now').mockReturnValue(0);
  const controller = new AbortController();
  const reportProgress = createProgressReporter(controller.signal);
  await reportProgress(0);

  controller.abort();

  await expect(reportProgress(0.1)).rejects.toThrow(TaskCancelledError);
});
