import { useState } from 'react';

import { PlanStatusCard } from '@/components/billing/PlanStatusCard';
import { ListGroup, ListRow, SectionHeader } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { UnsentChangesBanner } from '@/components/sync/UnsentChangesBanner';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useNotificationPermissionQuery } from '@/hooks/reminders/useNotificationPermissionQuery';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { signOutAndEraseData } from '@/services/account/erasureService';
import { flushWriteQueue } from '@/services/writeQueue/writeQueue';
import { useReminderStore } from '@/store/reminderStore';
import { getTimeZoneCity } from '@/utils/account/timeZones';
import { hasEnabledReminder } from '@/utils/reminders/studyReminders';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { SignOutDialog } from './SignOutDialog';
import { StudyPlanSection } from './StudyPlanSection';
import { WrittenTestsSection } from './WrittenTestsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const account = useAccount();
  const { fileSharing } = usePlatformServices();
  const hasReminders = useReminderStore(hasEnabledReminder);
  const hasPermission = useNotificationPermissionQuery().data === 'granted';
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function askToSignOut() {
    void flushWriteQueue();
    setIsConfirmingSignOut(true);
  }

  return (
    <Screen header={<StackHeader title="Settings" subtitle={account.email} />}>
      <OfflineBanner detail="Account changes need a connection." />
      <UnsentChangesBanner />
      <SectionHeader variant="overline" title="Plan and usage" />
      <PlanStatusCard onPress={() => navigation.navigate('Plan')} />
      <StudyPlanSection account={account} onEdit={() => navigation.navigate('StudyPlan')} />
      <WrittenTestsSection passedAreas={account.passedAreas} />
      <SectionHeader variant="overline" title="Preferences" />
      <ListGroup>
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          value={hasReminders && hasPermission ? 'On' : 'Off'}
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="globe-outline"
          title="Time zone"
          value={getTimeZoneCity(account.timezone)}
          onPress={() => navigation.navigate('TimeZone')}
        />
        <ListRow
          icon="options-outline"
          title="Coach preferences"
          onPress={() => navigation.navigate('GoalPreferences')}
        />
      </ListGroup>
      <AppearanceSection />
      <AccountSection hasPassword={account.hasPassword} onSignOut={askToSignOut} />
      <AboutSection />
      <SignOutDialog
        visible={isConfirmingSignOut}
        onConfirm={() => signOutAndEraseData(fileSharing, account.id)}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
