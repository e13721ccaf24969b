import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, formatTimestamp, getCalendarDateInZone } from '@/utils/dates';

export function MessageLimitBanner({ resetAt }: { resetAt: string }) {
  const navigation = useNavigation();
  const { plan, timezone } = useAccount();
  const resetDay = formatRelativeDate(getCalendarDateInZone(resetAt, timezone), useToday());

  function openPaywall() {
    navigation.navigate('Paywall', { limitCode: 'assistant_message_limit_reached', resetAt });
  }

  return (
    <Banner
      tone="primary"
      icon="time-outline"
      title="Daily limit reached"
      message={`Messages reset ${resetDay} at ${formatTimestamp(resetAt, 'time', timezone)}.`}
      action={plan === 'free' ? { label: 'Upgrade', onPress: openPaywall } : undefined}
    />
  );
}
