import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Partial<
  Pick<EmptyStateProps, 'title' | 'message' | 'compact' | 'style'>
> {
  /** Uses the offline icon and default wording. */
  offline?: boolean;
  onRetry: () => void;
  isRetrying?: boolean;
}

const FAILURE_CONTENT = {
  icon: 'alert-circle-outline',
  tone: 'danger',
  title: 'That didn’t load',
  message: 'Check your connection and try again.',
} as const;

const OFFLINE_CONTENT = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: 'You’re offline',
  message: 'Connect to the internet, then try again.',
} as const;

export function ErrorState({
  title,
  message,
  offline = false,
  onRetry,
  isRetrying,
  ...layoutProps
}: ErrorStateProps) {
  const defaults = offline ? OFFLINE_CONTENT : FAILURE_CONTENT;

  return (
    <EmptyState
      {...layoutProps}
      icon={defaults.icon}
      tone={defaults.tone}
      title={title ?? defaults.title}
      message={message ?? defaults.message}
      action={{
        label: 'Try again',
        icon: 'refresh',
        variant: 'tonal',
        loading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}
