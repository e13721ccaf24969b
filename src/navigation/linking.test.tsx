import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { GOAL_ID } from '@/testing/goalFixtures';
import { createTestServices } from '@/testing/testServices';

import { createLinkingOptions } from './linking';
import { Stack } from './stack';

jest.mock('expo-linking', () => ({
  createURL: () => 'longeron://',
  getInitialURL: async () => null,
  addEventListener: () => ({ remove: jest.fn() }),
}));

const GOAL_URL = `longeron://goals/${GOAL_ID}`;
const GOAL_ROUTE = { name: 'GoalDetail', params: { goalId: GOAL_ID } };

function EmptyScreen() {
  return null;
}

async function renderNavigator(initialUrl: string | null) {
  const { notifications } = createTestServices();
  jest.mocked(notifications.getInitialUrl).mockResolvedValue(initialUrl);
  const navigation = createNavigationContainerRef();
  await render(
    <NavigationContainer ref={navigation} linking={createLinkingOptions(notifications)}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="GoalDetail" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
  return { navigation, notifications };
}

test('a reminder that launches the app opens its goal above the tabs', async () => {
  const { navigation } = await renderNavigator(GOAL_URL);

  expect(navigation.getRootState().routes).toMatchObject([{ name: 'Tabs' }, GOAL_ROUTE]);
});

test('a reminder tapped while the app runs opens its goal', async () => {
  const { navigation, notifications } = await renderNavigator(null);
  const [listener] = jest.mocked(notifications.subscribeToUrl).mock.lastCall;

  await act(() => listener(GOAL_URL));

  expect(navigation.getCurrentRoute()).toMatchObject(GOAL_ROUTE);
});
