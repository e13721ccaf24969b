import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/common';
import { sizes, spacing } from '@/styles';

/** A label and its control, which wraps below it when they do not fit side by side. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.row}>
      <Text weight="semibold">{label}</Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: 'center', minHeight: sizes.touchTarget + spacing.xs },
});
