import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { accountQuery, usageQuery } from '@/services/accountService';
import { describeLimit } from '@/utils/billing/limitText';
import { hasActivePremium } from '@/utils/billing/plans';

import { PremiumActiveView } from './PremiumActiveView';
import { PremiumLimitView } from './PremiumLimitView';
import { UpgradeView } from './UpgradeView';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const account = useAccount();
  const { data: usage } = useQuery(usageQuery);
  // A refusal by the server can mean that the cached plan is out of date.
  useQuery({ ...accountQuery, refetchOnMount: 'always' });

  const isPremium = hasActivePremium(account);
  // After a purchase, `route.params` describes a limit of the previous plan.
  const [hasShownUpgrade, setHasShownUpgrade] = useState(false);
  if (!isPremium && !hasShownUpgrade) setHasShownUpgrade(true);

  const limit = describeLimit({ ...route.params, isPremium, usage, timeZone: account.timezone });
  if (!isPremium) return <UpgradeView limit={limit} />;
  if (limit && !hasShownUpgrade) {
    return <PremiumLimitView limit={limit} onClose={navigation.goBack} />;
  }
  return <PremiumActiveView onClose={navigation.goBack} />;
}
