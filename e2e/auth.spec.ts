import { addVirtualAuthenticator, generateEmail, signInInApp, signUpInApp } from './support/auth';
import { clickButton, fillField } from './support/controls';
import { executeSql } from './support/database';
import { expect, test } from './support/fixtures';
import { disconnectNetwork, reconnectNetwork } from './support/network';
import { createUser, openApp } from './support/users';

// The server stores only a hash of the code that it mails, so the test substitutes its own.
const RESET_CODE = '1234 5678';
const RESET_CODE_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$4EzuKXf13427czzvIQiaKA$ELHnq4lYApQVEKaJNPghH8KARSYaZBtVfu6EBW+OTts';

function getHomeTab(page) {
  return page.getByRole('tab', { name: 'Home' });
}

async function waitForLogin(page) {
  await page.waitForFunction(() => localStorage.credentials);
}

test('sign-up stores the trimmed e-mail and the time zone of the phone', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');

  await signUpInApp(page, ` ${email.toUpperCase()} `);

  await waitForLogin(page);
  expect(await executeSql('SELECT timezone FROM users WHERE email = $1', [email])).toEqual([
    { timezone: 'America/Chicago' },
  ]);
});

test('a sign-in that failed offline succeeds on retry', async ({ page }) => {
  const user = await createUser();
  await page.goto('/');
  await disconnectNetwork(page);
  await signInInApp(page, user.email, user.password);
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await reconnectNetwork(page);

  await clickButton(page, 'Retry');

  await expect(getHomeTab(page)).toBeVisible();
});

test('the passkey of a sign-up signs in after a reinstall', async ({ page }) => {
  const email = generateEmail();
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await clickButton(page, 'Create account');
  await fillField(page, 'E-mail', email);
  await page.getByRole('radio', { name: 'Use a passkey' }).click();
  await clickButton(page, 'Create account');
  await waitForLogin(page);
  await executeSql('UPDATE users SET is_onboarded = true WHERE email = $1', [email]);
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');

  await clickButton(page, 'Passkey');

  await expect(getHomeTab(page)).toBeVisible();
});

test('a password reset signs in', async ({ page }) => {
  const user = await createUser();
  await page.goto('/');
  await signInInApp(page, user.email, 'forgotten password');
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send code');
  const statement = 'UPDATE password_reset_codes SET code_hash = $1 WHERE user_id = $2 RETURNING 1';
  await expect.poll(() => executeSql(statement, [RESET_CODE_HASH, user.id])).toHaveLength(1);

  await fillField(page, '8-digit code', RESET_CODE);
  await fillField(page, 'New password', 'safety wire pliers');
  await clickButton(page, 'Reset password');

  await expect(getHomeTab(page)).toBeVisible();
});

test('a revoked login returns to Welcome with a notice', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await expect(getHomeTab(page)).toBeVisible();

  await user.callApi('POST', '/auth/logout', { refreshToken: user.authentication.refreshToken });

  await expect(page.getByText('You were signed out')).toBeVisible();
});
