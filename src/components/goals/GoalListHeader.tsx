import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AiNotice, Button, Card, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { RefreshErrorBanner } from '@/components/sync/RefreshErrorBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { openGoalsQuery } from '@/services/goals/goalQueries';
import { spacing } from '@/styles';

export function GoalListHeader() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useQuery(openGoalsQuery);

  return (
    <View style={styles.header}>
      <OfflineBanner detail="Work you do now counts toward your goals when you reconnect." />
      <RefreshErrorBanner query={query} />
      <Card variant="navy">
        <View>
          <Text role="heading" variant="section">
            What should you do next?
          </Text>
          <Text variant="secondary" tone="secondary">
            Based on your answers, exam dates and log.
          </Text>
        </View>
        <Button
          label="Get recommendations"
          icon="sparkles"
          variant="onNavy"
          size="medium"
          disabled={!isOnline}
          onPress={() => navigation.navigate('Recommendations')}
        />
      </Card>
      <AiNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
