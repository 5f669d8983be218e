import { runTask } from './runTask';

/** Each step takes 30 ms of the fake clock, so two of them use up a time slice. */
function* createTask(stepCount: number) {
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    jest.setSystemTime(Date.now() + 30);
    yield stepIndex / stepCount;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

it('reports the progress after each time slice, and resolves to the result', async () => {
  const onProgress = jest.fn();

  const result = await runTask(createTask(5), new AbortController().signal, onProgress);

  expect([result, onProgress.mock.calls]).toEqual(['result', [[0.4], [0.8]]]);
});

it('stops at the end of the slice in which it is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = await runTask(createTask(5), controller.signal, onProgress);

  expect([result, onProgress.mock.calls]).toEqual([undefined, [[0.4]]]);
});
