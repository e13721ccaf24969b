import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function CardHeading({ icon, title, subtitle }: CardHeadingProps) {
  return (
    <Row gap="md">
      <IconBadge icon={icon} />
      <View style={styles.texts}>
        <Text role="heading" variant="itemTitle">
          {title}
        </Text>
        <Text variant="secondary" tone="secondary">
          {subtitle}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
