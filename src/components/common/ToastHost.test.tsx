import { act, render, screen, userEvent } from '@testing-library/react-native';

import { showToast } from '@/store/toastStore';

import { ToastHost } from './ToastHost';

async function renderUndoToast() {
  const onUndo = jest.fn();
  showToast({ message: 'Goal dismissed', onUndo });
  await render(<ToastHost />);
  return onUndo;
}

test('Undo calls onUndo and hides the toast', async () => {
  const onUndo = await renderUndoToast();

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Goal dismissed')).not.toBeOnTheScreen();
});

test('the toast times out without calling onUndo', async () => {
  const onUndo = await renderUndoToast();

  await act(() => jest.advanceTimersByTime(8_000));

  expect(screen.queryByText('Goal dismissed')).not.toBeOnTheScreen();
  expect(onUndo).not.toHaveBeenCalled();
});

test('a new toast restarts the timeout', async () => {
  await renderUndoToast();
  await act(() => jest.advanceTimersByTime(7_000));

  await act(() => showToast({ message: 'Entry saved' }));
  await act(() => jest.advanceTimersByTime(2_000));

  expect(screen.getByText('Entry saved')).toBeOnTheScreen();
});
