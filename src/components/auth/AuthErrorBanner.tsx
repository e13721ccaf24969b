import { Banner } from '@/components/common';
import { getAuthErrorMessage, isRetryableError } from '@/utils/account/errorMessages';

interface AuthErrorBannerProps {
  error: Error | null;
  onRetry: () => void;
  rateLimitMessage?: string;
  /** Offered when a retry cannot succeed. */
  action?: { label: string; onPress: () => void };
}

export function AuthErrorBanner({
  error,
  onRetry,
  rateLimitMessage,
  action,
}: AuthErrorBannerProps) {
  const message = error && getAuthErrorMessage(error, rateLimitMessage);
  if (!message) return null;

  const retryAction = { label: 'Retry', onPress: onRetry };
  return (
    <Banner
      tone="danger"
      message={message}
      action={isRetryableError(error) ? retryAction : action}
    />
  );
}
