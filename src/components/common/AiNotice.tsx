import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function AiNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <Row gap="xs" style={style}>
      <Icon name="information-circle-outline" size={16} tone="secondary" />
      <Text variant="caption" tone="secondary" style={styles.message}>
        AI output may contain errors. Check official sources.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
