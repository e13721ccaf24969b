import { screen } from '@testing-library/react-native';

import { createBilling } from '@/services/billing/billing';
import { installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import { createStoreClientMock, PREMIUM_ENTITLEMENT } from '@/testing/testBilling';
import { createTestServices } from '@/testing/testServices';
import { signInTestUser } from '@/testing/testUser';
import { pressButton } from '@/testing/userActions';

import { PlanScreen } from './PlanScreen';

beforeEach(() => signInTestUser());

test('shows the restored subscription', async () => {
  installFakeApi({ 'POST /billing/verify': () => ({ body: PREMIUM_ENTITLEMENT }) });
  const services = createTestServices({ billing: createBilling(createStoreClientMock()) });
  await renderScreen(PlanScreen, { services });

  await pressButton(/Restore purchases/);
  await pressButton('OK');

  expect(await screen.findByText(/Paid through Feb 8, 2099/)).toBeOnTheScreen();
});

test('reports a store that does not open', async () => {
  await signInTestUser({ plan: 'premium' });
  await renderScreen(PlanScreen);

  await pressButton('Manage subscription');

  expect(await screen.findByText(/The store didn’t open/)).toBeOnTheScreen();
});
