import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AiNotice, Button, Card, Text } from '@/components/common';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/styles';

export function GoalListHeader() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <View style={styles.header}>
      <OfflineBanner detail="Connect to get recommendations or change goals. Work you do now still counts." />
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
