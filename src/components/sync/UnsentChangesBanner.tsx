import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/common';
import { useRefusedWrites } from '@/hooks/useRefusedWrites';
import { pluralize } from '@/utils/pluralize';

export function UnsentChangesBanner() {
  const navigation = useNavigation();
  const writes = useRefusedWrites();
  if (writes.length === 0) return null;

  const rejectedCount = writes.filter((write) => write.status === 'rejected').length;
  const message =
    rejectedCount > 0
      ? `${pluralize(rejectedCount, 'change', 'changes')} couldn’t be saved to your account.`
      : `${pluralize(writes.length, 'session is', 'sessions are')} over your plan’s limit. Your answers are safe on this phone.`;

  return (
    <Banner
      tone={rejectedCount > 0 ? 'danger' : 'warning'}
      message={message}
      action={{ label: 'Review', onPress: () => navigation.navigate('UnsentChanges') }}
    />
  );
}
