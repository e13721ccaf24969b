import { Banner } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { countWaitingAnswers } from '@/services/practice/sessionWrites';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { pluralize } from '@/utils/pluralize';

interface WaitingAnswersBannerProps {
  /** Shown offline while no answer is waiting. */
  offlineDetail?: string;
}

/** Counts the unsent answers. It stays hidden while they are only in flight. */
export function WaitingAnswersBanner({ offlineDetail }: WaitingAnswersBannerProps) {
  const isOnline = useIsOnline();
  const waitingCount = useWriteQueueStore(({ writes }) => countWaitingAnswers(writes));
  const isRetrying = useWriteQueueStore(({ writes }) =>
    writes.some(({ status, error }) => status === 'pending' && error),
  );

  if (waitingCount === 0) return offlineDetail ? <OfflineBanner detail={offlineDetail} /> : null;
  const message = `${pluralize(waitingCount, 'answer is', 'answers are')} waiting to sync.`;
  if (isOnline && isRetrying) return <Banner icon="cloud-upload-outline" message={message} />;
  return <OfflineBanner detail={message} />;
}
