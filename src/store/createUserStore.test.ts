import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUserStore, loadUserStores } from './createUserStore';
import { hideToast, useToastStore } from './toastStore';

const useCounterStore = createUserStore({
  name: 'counter',
  version: 1,
  initialState: { count: 0 },
});

async function setCountWithFullDisk(count: number) {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  await useCounterStore.setState({ count });
}

beforeEach(async () => {
  await loadUserStores('user-1');
  await useCounterStore.setState({ count: 0 });
  hideToast();
});

test('a failed storage write shows an error', async () => {
  await setCountWithFullDisk(1);

  expect(useToastStore.getState().toast?.message).toContain('couldn’t save your work');
});

test('consecutive failed writes show the error once', async () => {
  await setCountWithFullDisk(1);
  hideToast();

  await setCountWithFullDisk(2);

  expect(useToastStore.getState().toast).toBeNull();
});
