import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { createBilling } from '@/services/billing/billing';
import { installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import {
  createStoreClientMock,
  FREE_ENTITLEMENT,
  PREMIUM_ENTITLEMENT,
} from '@/testing/testBilling';
import { createTestServices } from '@/testing/testServices';
import { signInTestUser } from '@/testing/testUser';
import { pressButton } from '@/testing/userActions';

import { PaywallScreen } from './PaywallScreen';

const RESET_AT = '2027-02-01T00:00:00-06:00';
const MESSAGE_LIMIT = { limitCode: 'assistant_message_limit_reached', resetAt: RESET_AT };

let storeClient;

async function renderPaywall(params = {}, routes = {}) {
  installFakeApi({ 'GET /billing/entitlement': () => ({ body: FREE_ENTITLEMENT }), ...routes });
  const services = createTestServices({ billing: createBilling(storeClient) });
  await renderScreen(PaywallScreen, { params, services });
}

beforeEach(async () => {
  storeClient = createStoreClientMock();
  await signInTestUser();
});

test.each([
  ['session_limit_reached', 'Free sessions reset Monday, Feb 1.'],
  ['diagnostic_limit_reached', 'Free diagnostics reset Monday, Feb 1.'],
  ['assistant_message_limit_reached', 'Free messages reset Monday at 12:00 AM.'],
  ['export_limit_reached', 'Free exports reset Monday, Feb 1.'],
  ['project_limit_reached', 'Delete a project to make room.'],
  ['premium_required', 'That’s part of Premium'],
])('explains %s', async (limitCode, expectedText) => {
  await renderPaywall({ limitCode, resetAt: RESET_AT });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a premium user the reset time without an offer', async () => {
  await signInTestUser({ plan: 'premium' });

  await renderPaywall(MESSAGE_LIMIT);

  expect(await screen.findByText('Your messages reset Monday at 12:00 AM.')).toBeOnTheScreen();
  expect(screen.queryByText(/Premium|Subscribe/)).toBeNull();
});

test('shows the offers when the cached premium plan has lapsed', async () => {
  await signInTestUser({ plan: 'premium', planExpiresAt: '2020-01-01T00:00:00Z' });

  await renderPaywall(MESSAGE_LIMIT);

  expect(await screen.findByText('$89.99')).toBeOnTheScreen();
});

test('confirms a purchase instead of repeating the limit', async () => {
  await renderPaywall(MESSAGE_LIMIT, {
    'POST /billing/verify': () => ({ body: PREMIUM_ENTITLEMENT }),
  });

  await pressButton('Start free trial');

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('hides the trial from an account that is not eligible', async () => {
  const body = { ...FREE_ENTITLEMENT, trialEligible: false };

  await renderPaywall({}, { 'GET /billing/entitlement': () => ({ body }) });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/trial/)).toBeNull();
});

test('states the renewal terms of the selected offer', async () => {
  await renderPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Annual/ }));

  expect(
    screen.getByText('Renews at $89.99 a year until you cancel in the store.'),
  ).toBeOnTheScreen();
});

test('reports a cancelled purchase', async () => {
  storeClient.purchase.mockResolvedValue('cancelled');
  await renderPaywall();

  await pressButton('Start free trial');

  expect(await screen.findByText('Purchase canceled')).toBeOnTheScreen();
});

test('a pending purchase stays pending after a check that finds nothing', async () => {
  storeClient.purchase.mockResolvedValue('pending');
  storeClient.getPurchases.mockResolvedValue([]);
  await renderPaywall();
  await pressButton('Start free trial');

  await pressButton('Check again');

  expect(
    await screen.findByRole('button', { name: 'Check again', disabled: false }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
});

test('reports a restore that finds no subscription', async () => {
  storeClient.getPurchases.mockResolvedValue([]);
  await renderPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('reports an unavailable store', async () => {
  storeClient.getOffers.mockResolvedValue([]);

  await renderPaywall();

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

test('loads the prices on a retry', async () => {
  storeClient.getOffers.mockRejectedValueOnce(new Error('store request failed'));
  await renderPaywall();

  await pressButton('Try again');

  expect(await screen.findByText('$7.50 a month')).toBeOnTheScreen();
});

test('reports that prices need a connection', async () => {
  onlineManager.setOnline(false);

  await renderPaywall();

  expect(await screen.findByText('Connect to see prices and subscribe.')).toBeOnTheScreen();
});
