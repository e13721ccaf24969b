import { create } from 'zustand';

interface AuthState {
  /** `expired` is a sign-out forced by a rejected refresh token; the user's data is kept. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
}

export const useAuthStore = create<AuthState>(() => ({ status: 'restoring' }));
