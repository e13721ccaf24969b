import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { executeSql } from './database';
import { API_URL } from './environment';

const PASSWORD = 'correct horse battery';

async function sendRequest(method: string, path: string, body?: unknown, accessToken?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

/** Signs in through the API. `callApi` sends requests as that user. */
export async function authenticateUser(email: string, password: string) {
  const authentication = await sendRequest('POST', '/auth/login', { email, password });
  return {
    id: authentication.user.id,
    email,
    password,
    authentication,
    callApi: (method: string, path: string, body?: unknown) =>
      sendRequest(method, path, body, authentication.accessToken),
  };
}

export type TestUser = Awaited<ReturnType<typeof authenticateUser>>;

/** Creates an onboarded user. `accountChanges` is a body of `PATCH /account`. */
export async function createUser({ plan = 'free', ...accountChanges } = {}) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const timezone = 'America/Chicago';
  await sendRequest('POST', '/auth/signup', { email, password: PASSWORD, timezone });
  const user = await authenticateUser(email, PASSWORD);
  await executeSql('UPDATE users SET plan = $1 WHERE id = $2', [plan, user.id]);
  await user.callApi('PATCH', '/account', { isOnboarded: true, ...accountChanges });
  return user;
}

/** Opens the app at `path` with the storage of a phone on which `user` is signed in. */
export async function openApp(page: Page, user: TestUser, path = '/') {
  const { accessToken, refreshToken } = user.authentication;
  const account = await user.callApi('GET', '/account');
  const storedValues = {
    credentials: JSON.stringify({ userId: user.id, accessToken, refreshToken }),
    [`user:${user.id}:account`]: JSON.stringify({ state: { account }, version: 1 }),
  };
  // The script runs on every load, and must not sign the user back in after a reload.
  await page.addInitScript(
    ([marker, values]) => {
      if (!localStorage[marker]) Object.assign(localStorage, values, { [marker]: 'true' });
    },
    [`e2e.login.${randomUUID()}`, storedValues],
  );
  await page.goto(path);
}
