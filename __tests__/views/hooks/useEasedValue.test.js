import {act, renderHook} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {useEasedValue} from '../../../src/views/hooks/useEasedValue';

const DURATION_MS = 600;

const advanceTimers = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderEasedValue({isMotionReduced}) {
  jest.useFakeTimers();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  const hook = renderHook(targetValue => useEasedValue(targetValue, DURATION_MS), {initialProps: 20});
  await advanceTimers(0);
  return hook;
}

test('passes through intermediate values and ends at the target', async () => {
  const {result, rerender} = await renderEasedValue({isMotionReduced: false});

  rerender(80);
  await advanceTimers(DURATION_MS / 4);
  expect(result.current).toBeGreaterThan(20);
  expect(result.current).toBeLessThan(80);

  await advanceTimers(DURATION_MS);
  expect(result.current).toBe(80);
});

test('returns the target at once with reduced motion', async () => {
  const {result, rerender} = await renderEasedValue({isMotionReduced: true});

  rerender(80);

  expect(result.current).toBe(80);
});
