import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** Renders nothing when `message` is empty. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text role="alert" variant="secondary" tone="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
