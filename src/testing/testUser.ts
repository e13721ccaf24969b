import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import type { Account, Authentication } from '@/services/api/generated';
import { restoreLogin, startLogin } from '@/services/authSession';

import { installFakeApi } from './fakeApi';
import { createTestServices } from './testServices';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    email: 'student@example.com',
    fullName: null,
    hasPassword: true,
    createdAt: '2027-01-01T12:00:00Z',
    lastActiveAt: '2027-01-01T12:00:00Z',
    timezone: 'America/Chicago',
    isOnboarded: true,
    plan: 'free',
    planExpiresAt: null,
    trialUsed: false,
    weeklyGoal: 3,
    targetAreas: ['G', 'A', 'P'],
    passedAreas: [],
    examDates: [],
    ...overrides,
  };
}

export function buildAuthentication(user = buildAccount(), generation = 0): Authentication {
  return { user, accessToken: `access-${generation}`, refreshToken: `refresh-${generation}` };
}

/** Signs in on an online phone with empty storage. API calls fail until `installFakeApi`. */
export async function signInTestUser(overrides: Partial<Account> = {}): Promise<void> {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  installFakeApi({});
  await restoreLogin(createTestServices());
  await startLogin(buildAuthentication(buildAccount(overrides)));
}
