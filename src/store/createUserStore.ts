import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { getUserStorage, type UserStorage } from '@/services/userStorage';

import { showToast } from './toastStore';

type UserStoreOptions<State> = Pick<PersistOptions<State>, 'name' | 'migrate'> & {
  /** The version of the stored format. Increment it only together with a `migrate` function. */
  version: number;
  initialState: State;
};

const WRITE_FAILURE_MESSAGE = 'This phone couldn’t save your work. Free up some storage space.';

const userStores: { reset: () => void; load: () => Promise<void> | void }[] = [];
let activeStorage: UserStorage | null = null;

/** Creates a store that is persisted per user and loaded before any signed-in screen renders. */
export function createUserStore<State extends object>({
  initialState,
  ...persistOptions
}: UserStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  let hasWriteFailed = false;

  // Each write stores the whole state, so the next successful one makes up for a failed one.
  async function writeState(name: string, value: string): Promise<void> {
    try {
      await activeStorage?.setItem(name, value);
      hasWriteFailed = false;
    } catch {
      if (!hasWriteFailed) showToast({ message: WRITE_FAILURE_MESSAGE, tone: 'danger' });
      hasWriteFailed = true;
    }
  }

  const useStore = create<State>()(
    persist(() => initialState, {
      ...persistOptions,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (name) => activeStorage?.getItem(name) ?? null,
        setItem: writeState,
        removeItem: (name) => activeStorage?.removeItem(name),
      })),
    }),
  );
  userStores.push({
    reset: () => useStore.setState(initialState, true),
    load: useStore.persist.rehydrate,
  });
  return useStore;
}

export async function loadUserStores(userId: string): Promise<void> {
  detachUserStores();
  for (const store of userStores) store.reset();
  activeStorage = getUserStorage(userId);
  await Promise.all(userStores.map((store) => store.load()));
}

/** Stops persisting. The state stays in memory, because unmounting screens still read it. */
export function detachUserStores(): void {
  activeStorage = null;
}
