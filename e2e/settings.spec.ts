import { addVirtualAuthenticator } from './support/auth';
import { clickButton, fillField } from './support/controls';
import { executeSql } from './support/database';
import { expect, test } from './support/fixtures';
import { authenticateUser, createUser, openApp } from './support/users';

async function openSettings(page) {
  const user = await createUser();
  await openApp(page, user, '/settings');
  return user;
}

async function getReminderTimes(page) {
  const reminders = await page.evaluate(() =>
    JSON.parse(localStorage['dev.reminders.study'] ?? '[]'),
  );
  return reminders.map((reminder) => reminder.fireAt);
}

async function enableStudyDayReminders(page) {
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('switch', { name: 'Study days' }).click();
  await expect.poll(() => getReminderTimes(page)).not.toEqual([]);
}

async function addPasskey(page, user) {
  await addVirtualAuthenticator(page);
  await clickButton(page, 'Passkeys');
  await clickButton(page, 'Add a passkey');
  await fillField(page, 'Current password', user.password);
  await clickButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Remove Passkey' })).toBeVisible();
}

test('a reminder at a time that daylight saving skips fires once', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-03-13T12:00:00-06:00') });
  await openSettings(page);
  await enableStudyDayReminders(page);

  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('button', { name: 'Reminder time' }).click();
  await page.getByTestId('date-picker-input').fill('02:30');
  await clickButton(page, 'Done');

  await expect
    .poll(async () => (await getReminderTimes(page)).slice(0, 2))
    .toEqual(['2027-03-14T08:30:00.000Z', '2027-03-15T07:30:00.000Z']);
});

test('sign-out cancels the reminders', async ({ page }) => {
  await openSettings(page);
  await enableStudyDayReminders(page);
  await clickButton(page, 'Back');

  await clickButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => getReminderTimes(page)).toEqual([]);
});

test('a time zone found by search is saved', async ({ page }) => {
  const user = await openSettings(page);
  await page.getByRole('button', { name: 'Time zone' }).click();

  await fillField(page, 'Search time zones', 'hawaii');
  await page.getByRole('radio', { name: 'Honolulu' }).click();

  await expect(page.getByRole('button', { name: 'Time zone' })).toContainText('Honolulu');
  expect((await user.callApi('GET', '/account')).timezone).toBe('Pacific/Honolulu');
});

test('a changed password signs in', async ({ page }) => {
  const user = await openSettings(page);
  await clickButton(page, 'Change password');

  await fillField(page, 'New password', 'safety wire pliers');
  await clickButton(page, 'Continue');
  await fillField(page, 'Current password', user.password);
  await clickButton(page, 'Save password');

  await expect(page.getByText('Password saved')).toBeVisible();
  expect((await authenticateUser(user.email, 'safety wire pliers')).id).toBe(user.id);
});

test('an added passkey can be removed', async ({ page }) => {
  await addPasskey(page, await openSettings(page));

  await clickButton(page, 'Remove Passkey');
  await clickButton(page, 'Remove');

  await expect(page.getByText('No passkeys yet')).toBeVisible();
});

test('deletion confirmed by passkey erases the user from server and phone', async ({ page }) => {
  const user = await openSettings(page);
  await addPasskey(page, user);
  await clickButton(page, 'Back');

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Confirm with a passkey');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await executeSql('SELECT id FROM users WHERE id = $1', [user.id])).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});
