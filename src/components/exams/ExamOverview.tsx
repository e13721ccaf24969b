import { StyleSheet } from 'react-native';

import {
  Card,
  Divider,
  Headline,
  Icon,
  Row,
  Statistic,
  Text,
  type IconName,
} from '@/components/common';

interface ExamOverviewProps {
  title: string;
  description: string;
  statistics: { value: string | number; caption: string }[];
  rules: readonly { icon: IconName; text: string }[];
}

export function ExamOverview({ title, description, statistics, rules }: ExamOverviewProps) {
  return (
    <>
      <Card variant="navy">
        <Headline title={title} description={description} />
        <Divider />
        <Row wrap gap="md" justify="space-between">
          {statistics.map((statistic) => (
            <Statistic key={statistic.caption} {...statistic} />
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
  rule: { flex: 1 },
});
