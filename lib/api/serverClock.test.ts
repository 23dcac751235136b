import { createServerClock } from './serverClock';

test('the clock corrects the device time to Date plus Age', () => {
  const clock = createServerClock(() => 1000);

  clock.recordResponse(50_000, 7000);

  expect(clock.getNowMs()).toBe(57_000);
});

test('a cached response does not override an uncached one', () => {
  const clock = createServerClock(() => 1000);
  clock.recordResponse(50_000, 0);

  clock.recordResponse(50_000, 300_000);

  expect(clock.getNowMs()).toBe(50_000);
});
