import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { clickButton, fillField } from './controls';

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts on the Welcome screen. */
export async function signUpInApp(page: Page, email = generateEmail()) {
  await clickButton(page, 'Create account');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'correct horse battery');
  await clickButton(page, 'Create account');
}

/** Starts on the Welcome screen. */
export async function signInInApp(page: Page, email: string, password: string) {
  await clickButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

/** Gives the page a platform authenticator that approves every WebAuthn ceremony. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
