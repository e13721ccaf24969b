import { PaywallScreen } from '@/components/billing/PaywallScreen';
import { CertificationProfileScreen } from '@/components/certification/CertificationProfileScreen';
import { ChecklistItemFormScreen } from '@/components/certification/ChecklistItemFormScreen';
import { ChecklistItemScreen } from '@/components/certification/ChecklistItemScreen';
import { TestResultFormScreen } from '@/components/certification/TestResultFormScreen';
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
      <Stack.Screen name="CertificationProfile" component={CertificationProfileScreen} />
      <Stack.Screen name="ChecklistItem" component={ChecklistItemScreen} />
      <Stack.Screen name="ChecklistItemForm" component={ChecklistItemFormScreen} />
      <Stack.Screen name="TestResultForm" component={TestResultFormScreen} />
    </Stack.Navigator>
  );
}
