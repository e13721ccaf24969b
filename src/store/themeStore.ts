import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemeMode = 'light' | 'system' | 'dark';

interface ThemeState {
  mode: ThemeMode;
  /** True once the stored mode has been read, or reading it has failed. */
  isHydrated: boolean;
  setMode: (mode: ThemeMode) => void;
  markHydrated: () => void;
}

export const useThemeStore = create<ThemeState>()(
  persist(
    (set) => ({
      mode: 'system',
      isHydrated: false,
      setMode: (mode) => set({ mode }),
      markHydrated: () => set({ isHydrated: true }),
    }),
    {
      name: 'theme',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ mode }) => ({ mode }),
      onRehydrateStorage: (initialState) => () => initialState.markHydrated(),
    },
  ),
);
