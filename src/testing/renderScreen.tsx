import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { UiProviders } from '@/components/layout/UiProviders';
import { STACK_OPTIONS } from '@/navigation/stack';
import { queryClient } from '@/services/queryClient';

import { createTestServices } from './testServices';

const Stack = createStackNavigator();

/** Renders one screen with the app's providers. `onNavigate` receives actions that leave it. */
export async function renderScreen(
  component: NonNullable<ComponentProps<typeof Stack.Screen>['component']>,
  { params = {}, services = createTestServices() } = {},
) {
  const onNavigate = jest.fn();
  await render(
    <QueryClientProvider client={queryClient}>
      <UiProviders services={services}>
        <NavigationContainer onUnhandledAction={(action) => onNavigate(action.payload)}>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </UiProviders>
    </QueryClientProvider>,
  );
  return { onNavigate, services };
}
