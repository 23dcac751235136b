import { runInSlices } from './runInSlices';

let nowMs = 0;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

afterEach(() => {
  jest.restoreAllMocks();
});

/** Four steps that take 5 ms each on the mocked clock. */
function* createTask(onStep = () => {}) {
  for (let step = 1; step <= 4; step += 1) {
    nowMs += 5;
    onStep(step);
    yield step / 4;
  }
  return 'result';
}

test("runInSlices resolves to the task's result", async () => {
  expect(await runInSlices(createTask())).toBe('result');
});

test('runInSlices reports progress once per slice', async () => {
  const onProgress = jest.fn();

  await runInSlices(createTask(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('runInSlices lets a timer run between two slices', async () => {
  const log = [];

  await runInSlices(
    createTask((step) => {
      log.push(step);
      if (step === 1) setTimeout(() => log.push('timer'), 0);
    }),
  );

  expect(log).toEqual([1, 2, 'timer', 3, 4]);
});

test('runInSlices stops after the current slice when aborted', async () => {
  const controller = new AbortController();
  const onStep = jest.fn(() => controller.abort());

  const result = await runInSlices(createTask(onStep), { signal: controller.signal });

  expect(result).toBeNull();
  expect(onStep).toHaveBeenCalledTimes(2);
});

test('runInSlices rejects with an error that the task throws', async () => {
  const task = createTask(() => {
    throw new Error('Step failed');
  });

  await expect(runInSlices(task)).rejects.toThrow('Step failed');
});
