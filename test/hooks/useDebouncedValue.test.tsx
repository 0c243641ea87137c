import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('skips a value that is replaced within the delay', () => {
  const { result, rerender } = renderHook(
    text => useDebouncedValue(text, 150),
    { initialProps: '' },
  );

  rerender('c');
  act(() => jest.advanceTimersByTime(100));
  rerender('ca');
  act(() => jest.advanceTimersByTime(100));
  expect(result.current).toBe('');

  act(() => jest.advanceTimersByTime(50));
  expect(result.current).toBe('ca');
});
