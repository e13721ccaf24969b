import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { signInTestUser } from '@/testing/testUser';

import { useToday } from './useToday';

test('the date advances when the app returns from the background after midnight', async () => {
  await signInTestUser({ timezone: 'America/Chicago' });
  jest.setSystemTime(new Date('2027-01-11T23:00:00-06:00'));
  const { result } = await renderHook(useToday);
  await act(() => focusManager.setFocused(false));

  jest.setSystemTime(new Date('2027-01-12T07:00:00-06:00'));
  await act(() => focusManager.setFocused(true));

  expect(result.current).toBe('2027-01-12');
});
