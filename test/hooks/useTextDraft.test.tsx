import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useTextDraft } from '@/hooks/useTextDraft';

function renderDraft(saveText = jest.fn(async () => {})) {
  const draftKey = expect.getState().currentTestName;
  return renderHook(
    ({ savedText }) =>
      useTextDraft({ draftKey, savedText, saveText, autosaveDelayMs: 500 }),
    { initialProps: { savedText: '' } },
  );
}

function typeText(text, saveText = jest.fn(async () => {})) {
  const hook = renderDraft(saveText);
  act(() => hook.result.current.inputProps.onChangeText(text));
  return { ...hook, saveText };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});

it('saves after a pause in typing', () => {
  const { saveText } = typeText('No supports');

  jest.advanceTimersByTime(500);

  expect(saveText.mock.calls).toEqual([['No supports']]);
});

it('saves on unmount', () => {
  const { saveText, unmount } = typeText('No supports');

  unmount();

  expect(saveText.mock.calls).toEqual([['No supports']]);
});

it('saves when the app moves to the background', () => {
  const { saveText } = typeText('No supports');
  const [[, listener]] = AppState.addEventListener.mock.calls;

  listener('background');

  expect(saveText.mock.calls).toEqual([['No supports']]);
});

it('retries a failed save', async () => {
  const saveText = jest.fn().mockRejectedValue(new Error('disk is full'));
  const { unmount } = typeText('No supports', saveText);
  await jest.advanceTimersByTimeAsync(500);

  unmount();

  expect(saveText).toHaveBeenCalledTimes(2);
});

it('saves the text of a failed save when the input is opened again', async () => {
  const failingSave = jest.fn().mockRejectedValue(new Error('disk is full'));
  typeText('No supports', failingSave).unmount();
  await jest.advanceTimersByTimeAsync(0);
  const saveText = jest.fn(async () => {});

  renderDraft(saveText);
  await jest.advanceTimersByTimeAsync(500);

  expect(saveText.mock.calls).toEqual([['No supports']]);
});

it('keeps the typed text when savedText changes', () => {
  const { result, rerender } = typeText('No supports');

  rerender({ savedText: 'From another device' });

  expect(result.current.inputProps.value).toBe('No supports');
});

it('follows savedText again once the typed text is saved', () => {
  const { result, rerender } = typeText('No supports');
  act(() => result.current.inputProps.onBlur());
  rerender({ savedText: 'No supports' });

  rerender({ savedText: 'From another device' });

  expect(result.current.inputProps.value).toBe('From another device');
});

it('does not save a discarded draft', () => {
  const { result, saveText, unmount } = typeText('No supports');

  act(() => result.current.discardDraft());
  unmount();

  expect(saveText).not.toHaveBeenCalled();
});
