import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/common';
import { useIsOnline } from '@/hooks/useIsOnline';

interface OfflineBannerProps {
  /** One sentence on what being offline means on this screen. */
  detail: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ detail, style }: OfflineBannerProps) {
  if (useIsOnline()) return null;
  return (
    <Banner icon="cloud-offline-outline" message={`You’re offline. ${detail}`} style={style} />
  );
}
