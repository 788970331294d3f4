import { startRetryLoop } from './retryLoop';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startFailingLoop() {
  const attemptTimes = [];
  const loop = startRetryLoop({
    async step() {
      attemptTimes.push(Date.now());
      throw new Error('injected');
    },
    longestDelay: () => 2_000,
  });
  return { loop, attemptTimes };
}

test.each([
  [1, [0, 500, 1_500, 3_500, 5_500]],
  [0, [0, 250, 750, 1_750, 2_750]],
])(
  'the delay doubles up to its maximum when Math.random returns %i',
  async (random, expected) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    const { attemptTimes } = startFailingLoop();
    await jest.advanceTimersByTimeAsync(expected.at(-1));
    expect(attemptTimes).toEqual(expected);
  },
);

test('wake retries without the delay', async () => {
  const { loop, attemptTimes } = startFailingLoop();
  loop.wake();
  await jest.advanceTimersByTimeAsync(0);
  expect(attemptTimes).toEqual([0, 0]);
});

test('stop ends the loop and clears its timer', async () => {
  const { loop } = startFailingLoop();
  await jest.advanceTimersByTimeAsync(0);
  loop.stop();
  await loop.ended;
  expect(jest.getTimerCount()).toBe(0);
});
