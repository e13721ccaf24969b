import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { useAuthStore } from '@/store/authStore';
import { useReminderStore } from '@/store/reminderStore';
import { useThemeStore } from '@/store/themeStore';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import { createTestServices } from '@/testing/testServices';
import { signInTestUser } from '@/testing/testUser';
import { fillField, pressButton } from '@/testing/userActions';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { RemindersScreen } from './RemindersScreen';
import { SettingsScreen } from './SettingsScreen';

const PASSKEY = {
  id: '22222222-2222-4222-8222-222222222222',
  providerName: 'Bitwarden',
  createdAt: '2027-01-02T12:00:00Z',
  lastUsedAt: null,
};
const PASSKEY_ROUTE = {
  'GET /account/passkeys': () => ({ body: { items: [PASSKEY], nextCursor: null } }),
};

beforeEach(() => signInTestUser());

function createServicesWithDeniedNotifications() {
  const services = createTestServices();
  services.notifications.getPermissionStatus.mockResolvedValue('denied');
  services.notifications.requestPermission.mockResolvedValue('denied');
  return services;
}

test('marking an area passed opens its test result form', async () => {
  const { onNavigate } = await renderScreen(SettingsScreen);

  await pressButton(/Airframe\s*Mark passed/);

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'TestResultForm',
    params: { area: 'A', passed: true },
  });
});

test('choosing Dark sets the theme', async () => {
  await renderScreen(SettingsScreen);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(useThemeStore.getState().mode).toBe('dark');
});

test('sign-out warns about unsent changes and counts each entity once', async () => {
  const writes = ['session', 'session', 'entry'].map((entityId) => ({
    entityId,
    status: 'pending',
  }));
  useWriteQueueStore.setState({ writes });
  await renderScreen(SettingsScreen);

  await pressButton(/Sign out/);

  expect(await screen.findByText('2 changes haven’t been sent')).toBeOnTheScreen();
});

test('permission is requested only when a reminder is turned on', async () => {
  const { services } = await renderScreen(RemindersScreen);
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('switch', { name: /After a week away/ }));

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a refused permission is explained and leaves the reminder off', async () => {
  await renderScreen(RemindersScreen, { services: createServicesWithDeniedNotifications() });

  await userEvent.press(screen.getByRole('switch', { name: /Study days/ }));

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(useReminderStore.getState().isStudyDayEnabled).toBe(false);
});

test('a permission that was revoked later is reported', async () => {
  useReminderStore.setState({ isExamEnabled: true });

  await renderScreen(RemindersScreen, { services: createServicesWithDeniedNotifications() });

  expect(await screen.findByText('Your phone is blocking these reminders.')).toBeOnTheScreen();
});

test('removing the only sign-in method leads to adding a password', async () => {
  await signInTestUser({ hasPassword: false });
  installFakeApi(PASSKEY_ROUTE);
  const { onNavigate } = await renderScreen(PasskeysScreen);

  await pressButton('Remove Bitwarden');
  await pressButton('Add a password');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'ChangePassword' });
});

test('a passkey cannot be removed offline', async () => {
  installFakeApi(PASSKEY_ROUTE);
  await renderScreen(PasskeysScreen);
  const removeButton = await screen.findByRole('button', { name: 'Remove Bitwarden' });

  await act(() => onlineManager.setOnline(false));

  expect(removeButton).toBeDisabled();
});

test('a wrong password at deletion keeps the user signed in', async () => {
  installFakeApi({ 'DELETE /account': () => buildErrorResponse(422, 'incorrect_password') });
  await renderScreen(DeleteAccountScreen);
  await pressButton('Delete my account');

  await fillField('Current password', 'wrong');
  await pressButton('Delete permanently');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password isn’t right/);
  expect(useAuthStore.getState().status).toBe('signedIn');
});
