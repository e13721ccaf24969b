import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { getUserStorage, type UserStorage } from '@/services/userStorage';

type UserStoreOptions<State> = Pick<PersistOptions<State>, 'name' | 'migrate'> & {
  /** The version of the stored format. Increment it only together with a `migrate` function. */
  version: number;
  initialState: State;
};

const userStores: { reset: () => void; load: () => Promise<void> | void }[] = [];
let activeStorage: UserStorage | null = null;

/** Creates a store that is persisted per user and loaded before any signed-in screen renders. */
export function createUserStore<State extends object>({
  initialState,
  ...persistOptions
}: UserStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>()(
    persist(() => initialState, {
      ...persistOptions,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (name) => activeStorage?.getItem(name) ?? null,
        setItem: (name, value) => activeStorage?.setItem(name, value),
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
