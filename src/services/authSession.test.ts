import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAuthStore } from '@/store/authStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { createTestServices } from '@/testing/testServices';
import { buildAccount, buildAuthentication, signInTestUser } from '@/testing/testUser';

import { getAccount } from './api/generated';
import { restoreLogin, signOut } from './authSession';
import { queryClient } from './queryClient';

function installApiWithExpiredToken(respondToRefresh) {
  return installFakeApi({
    'GET /account': ({ accessToken }) =>
      accessToken === 'access-1'
        ? { body: buildAccount() }
        : buildErrorResponse(401, 'unauthorized'),
    'POST /auth/refresh': respondToRefresh,
  });
}

function issueNextTokens() {
  return { body: buildAuthentication(buildAccount(), 1) };
}

beforeEach(() => signInTestUser());

test('a restart restores the login without a reachable server', async () => {
  useAuthStore.setState({ status: 'restoring' });

  await restoreLogin(createTestServices());

  expect(useAuthStore.getState().status).toBe('signedIn');
});

test('a request with an expired access token succeeds after a refresh', async () => {
  installApiWithExpiredToken(issueNextTokens);

  expect((await getAccount()).status).toBe(200);
});

test('parallel requests share one refresh', async () => {
  const requests = installApiWithExpiredToken(issueNextTokens);

  await Promise.all([getAccount(), getAccount(), getAccount()]);

  expect(requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a network failure during refresh keeps the user signed in', async () => {
  installApiWithExpiredToken(() => 'network_error');

  await expect(getAccount()).rejects.toThrow();

  expect(useAuthStore.getState().status).toBe('signedIn');
});

test('a rejected refresh token ends the login', async () => {
  installApiWithExpiredToken(() => buildErrorResponse(401, 'invalid_refresh_token'));

  await expect(getAccount()).rejects.toThrow();

  expect(useAuthStore.getState().status).toBe('expired');
});

test('sign-out leaves no data of the user in storage', async () => {
  queryClient.setQueryData(['example'], 1);
  queryClient.setQueryData(['example'], 2);

  await signOut();
  await jest.runOnlyPendingTimersAsync();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
