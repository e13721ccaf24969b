import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { sizes, spacing } from '@/styles';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, leading, actions }: TabHeaderProps) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Row style={styles.title}>
        {leading}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Row>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { minHeight: sizes.touchTarget },
});
