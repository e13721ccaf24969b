import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeDate, formatTimestamp, getCalendarDateInZone } from '@/utils/dates';

export function MessageLimitBanner({ resetAt }: { resetAt: string }) {
  const navigation = useNavigation();
  const { plan } = useAccount();
  const resetDay = formatRelativeDate(getCalendarDateInZone(resetAt));

  function openPaywall() {
    navigation.navigate('Paywall', { limitCode: 'assistant_message_limit_reached', resetAt });
  }

  return (
    <Banner
      tone="primary"
      icon="time-outline"
      title="Daily limit reached"
      message={`Messages reset ${resetDay} at ${formatTimestamp(resetAt, 'time')}.`}
      action={plan === 'free' ? { label: 'Upgrade', onPress: openPaywall } : undefined}
    />
  );
}
