import { PaywallScreen } from '@/components/billing/PaywallScreen';
import { LegalDocumentScreen } from '@/components/legal/LegalDocumentScreen';
import { UnsentChangesScreen } from '@/components/sync/UnsentChangesScreen';

import { MainTabs } from './MainTabs';
import { MODAL_OPTIONS, Stack, STACK_OPTIONS } from './stack';

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
    </Stack.Navigator>
  );
}
