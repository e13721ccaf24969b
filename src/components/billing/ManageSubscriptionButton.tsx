import { Button } from '@/components/common';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { showToast } from '@/store/toastStore';

export function ManageSubscriptionButton() {
  const { billing } = usePlatformServices();

  function openSubscriptionSettings() {
    billing.openSubscriptionSettings().catch(() => {
      showToast({ message: 'The store didn’t open. Use the store’s own app.', tone: 'danger' });
    });
  }

  return (
    <Button
      label="Manage subscription"
      icon="open-outline"
      variant="tonal"
      size="medium"
      onPress={openSubscriptionSettings}
    />
  );
}
