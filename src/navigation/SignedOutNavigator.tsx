import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { LegalDocumentScreen } from '@/components/legal/LegalDocumentScreen';

import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    </Stack.Navigator>
  );
}
