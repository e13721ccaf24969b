import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/common';
import type { TextTone } from '@/styles';

interface GoalHeadingProps {
  badge: ReactNode;
  overline: string;
  title: string;
  /** The tone of the overline and the chevron. */
  tone?: TextTone;
  showChevron?: boolean;
  /** Shown below the title. */
  children?: ReactNode;
}

export function GoalHeading(props: GoalHeadingProps) {
  const { badge, overline, title, tone = 'secondary', showChevron = false, children } = props;

  return (
    <Row gap="md" align={showChevron ? 'center' : 'flex-start'}>
      {badge}
      <View style={styles.texts}>
        <Text variant="overline" tone={tone}>
          {overline}
        </Text>
        <Text role="heading" variant="itemTitle">
          {title}
        </Text>
        {children}
      </View>
      {showChevron && <Icon name="chevron-forward" size={18} tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
