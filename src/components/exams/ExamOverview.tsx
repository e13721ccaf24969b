import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Row, Text, type IconName } from '@/components/common';
import { spacing } from '@/styles';

interface ExamOverviewProps {
  title: string;
  description: string;
  figures: { value: string; label: string }[];
  rules: readonly { icon: IconName; text: string }[];
}

export function ExamOverview({ title, description, figures, rules }: ExamOverviewProps) {
  return (
    <>
      <Card variant="navy">
        <View style={styles.titles}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text tone="secondary">{description}</Text>
        </View>
        <Divider />
        <Row align="flex-start" wrap>
          {figures.map(({ value, label }) => (
            <View key={label} accessible style={styles.figure}>
              <Text variant="title">{value}</Text>
              <Text variant="secondary" tone="secondary">
                {label}
              </Text>
            </View>
          ))}
        </Row>
      </Card>
      <Card>
        {rules.map(({ icon, text }) => (
          <Row key={icon} gap="md" align="flex-start">
            <Icon name={icon} tone="primary" />
            <Text style={styles.rule}>{text}</Text>
          </Row>
        ))}
        <Divider />
        <Text variant="caption" tone="secondary">
          This is not the FAA test, and these are not FAA questions.
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  figure: { flexGrow: 1 },
  rule: { flex: 1 },
});
