import { DidYouPassCard } from '@/components/certification/DidYouPassCard';
import { Logo } from '@/components/common';
import { Screen, TabHeader } from '@/components/layout';

export function HomeScreen() {
  return (
    <Screen header={<TabHeader title="Longeron" leading={<Logo />} />}>
      <DidYouPassCard />
    </Screen>
  );
}
