import {createVirtualClock} from '../../../dev/fakes/virtualClock';

afterEach(() => jest.useRealTimers());

test('advance runs due timers in order, each at its own time', async () => {
  const clock = createVirtualClock(1000);
  const calls = [];
  clock.setTimeout(() => calls.push(['late', clock.getTime()]), 30);
  clock.setTimeout(() => calls.push(['first', clock.getTime()]), 10);
  clock.setTimeout(() => calls.push(['second', clock.getTime()]), 10);
  await clock.advance(20);
  expect(calls).toEqual([
    ['first', 1010],
    ['second', 1010],
  ]);
  expect(clock.getTime()).toBe(1020);
});

test('advance runs a timer that a long promise chain sets, also under fake timers', async () => {
  jest.useFakeTimers();
  const clock = createVirtualClock(0);
  const callback = jest.fn();
  clock.setTimeout(async () => {
    for (let index = 0; index < 1000; index++) {
      await Promise.resolve();
    }
    clock.setTimeout(callback, 10);
  }, 10);
  await clock.advance(20);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cleared timer does not run', async () => {
  const clock = createVirtualClock(0);
  const callback = jest.fn();
  clock.clearTimeout(clock.setTimeout(callback, 10));
  await clock.advance(10);
  expect(callback).not.toHaveBeenCalled();
});

test.each([
  ['setTime', 0],
  ['sleep', 5000],
])('%s moves the time and timers keep their remaining delay', async (methodName, expectedElapsedMs) => {
  const clock = createVirtualClock(0);
  const callback = jest.fn();
  clock.setTimeout(callback, 100);
  clock[methodName](5000);
  expect([clock.getTime(), clock.getElapsedTime()]).toEqual([5000, expectedElapsedMs]);
  await clock.advance(99);
  expect(callback).not.toHaveBeenCalled();
  await clock.advance(1);
  expect(callback).toHaveBeenCalledTimes(1);
});
