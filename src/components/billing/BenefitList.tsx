import { StyleSheet, View } from 'react-native';

import { IconBadge, Row, Text, type IconName } from '@/components/common';
import type { PremiumLimits } from '@/services/api/generated';
import { spacing } from '@/styles';

function listBenefits(limits: PremiumLimits | undefined): { icon: IconName; text: string }[] {
  return [
    { icon: 'infinite-outline', text: 'Unlimited practice and diagnostics' },
    { icon: 'locate-outline', text: 'Your own focus areas, or random study' },
    { icon: 'timer-outline', text: 'Full-length practice tests' },
    { icon: 'analytics-outline', text: 'Coach reports with a ready date' },
    {
      icon: 'chatbubbles-outline',
      text: limits?.assistantMessages
        ? `${limits.assistantMessages} messages a day, ${limits.projects} projects`
        : 'More messages and projects',
    },
    {
      icon: 'share-outline',
      text: limits?.exports ? `${limits.exports} log exports a month` : 'More log exports',
    },
  ];
}

export function BenefitList({ limits }: { limits: PremiumLimits | undefined }) {
  return (
    <View style={styles.list}>
      {listBenefits(limits).map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconBadge icon={icon} size="small" />
          <Text style={styles.text}>{text}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  text: { flex: 1 },
});
