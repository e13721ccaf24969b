import { StyleSheet, View } from 'react-native';

import { ListRow, Text } from '@/components/common';
import { spacing } from '@/styles';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';

export function CancellationInstructions() {
  return (
    <View style={styles.container}>
      <Text tone="secondary">
        Cancel in the store where you subscribed. Deleting the app or your account doesn’t stop the
        billing.
      </Text>
      <View>
        <ListRow
          icon="logo-apple"
          iconTone="neutral"
          title="App Store"
          subtitle="Open your iPhone’s Settings, tap your name, then Subscriptions. Choose Longeron and tap Cancel Subscription."
        />
        <ListRow
          icon="logo-google-playstore"
          iconTone="neutral"
          title="Google Play"
          subtitle="Open Google Play, tap your profile, then Payments & subscriptions, then Subscriptions. Choose Longeron and tap Cancel subscription."
        />
      </View>
      <ManageSubscriptionButton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
