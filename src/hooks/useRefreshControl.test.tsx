import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useRefreshControl } from './useRefreshControl';

test('an offline pull does not start the spinner', async () => {
  onlineManager.setOnline(false);
  const { result } = await renderHook(() => useRefreshControl(() => new Promise(() => {})));

  await act(() => void result.current.props.onRefresh());

  expect(result.current.props.refreshing).toBe(false);
});
