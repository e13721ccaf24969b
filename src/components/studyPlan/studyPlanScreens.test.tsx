import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fakeApi';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { OnboardingScreen } from './OnboardingScreen';
import { StudyPlanScreen } from './StudyPlanScreen';

test('onboarding needs at least one target area', async () => {
  await signInTestUser({ isOnboarded: false, targetAreas: ['G'] });
  const requests = installFakeApi({});
  await renderScreen(OnboardingScreen);

  await userEvent.press(screen.getByText('General'));
  await userEvent.press(screen.getByText('Skip'));

  expect(screen.getByText('Choose at least one test.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a failed save keeps the choices and does not open the diagnostic', async () => {
  await signInTestUser({ isOnboarded: false });
  const { onNavigate } = await renderScreen(OnboardingScreen);

  await userEvent.press(screen.getByText('5'));
  await userEvent.press(screen.getByText('Take diagnostic'));

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
  expect(onNavigate).not.toHaveBeenCalled();
});

test('a passed area has no date field', async () => {
  await signInTestUser({ targetAreas: ['G'], passedAreas: ['G'] });

  await renderScreen(StudyPlanScreen);

  expect(screen.getByText('Passed')).toBeOnTheScreen();
  expect(screen.queryByText('Add date')).toBeNull();
});

test.each([
  ['Take diagnostic', OnboardingScreen],
  ['Save plan', StudyPlanScreen],
])('%s is disabled offline', async (name, component) => {
  await signInTestUser();
  onlineManager.setOnline(false);

  await renderScreen(component);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
