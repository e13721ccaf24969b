import { Logo } from '@/components/common';
import { Screen, TabHeader } from '@/components/layout';

export function WelcomeScreen() {
  return <Screen header={<TabHeader title="Longeron" leading={<Logo />} />}>{null}</Screen>;
}
