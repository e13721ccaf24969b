import { UnsentChangesScreen } from '@/components/sync/UnsentChangesScreen';

import { MainTabs } from './MainTabs';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
    </Stack.Navigator>
  );
}
