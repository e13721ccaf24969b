import { WelcomeScreen } from '@/components/auth/WelcomeScreen';

import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  );
}
