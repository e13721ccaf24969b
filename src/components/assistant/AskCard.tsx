import { View } from 'react-native';

import { Button, Card, Text } from '@/components/common';

interface AskCardProps {
  quotaSummary: string | undefined;
  onPress: () => void;
}

export function AskCard({ quotaSummary, onPress }: AskCardProps) {
  return (
    <Card variant="navy">
      <View>
        <Text variant="overline" tone="secondary">
          {quotaSummary ?? 'Study assistant'}
        </Text>
        <Text role="heading" variant="headline">
          Answers with sources
        </Text>
      </View>
      <Text tone="secondary">
        Ask about General, Airframe, Powerplant or the certification rules, or get a quick drill.
      </Text>
      <Button label="Ask a question" icon="chatbubble-outline" variant="onNavy" onPress={onPress} />
    </Card>
  );
}
