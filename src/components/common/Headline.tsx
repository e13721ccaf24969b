import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles';

import { Text } from './Text';

export function Headline({ title, description }: { title: string; description: string }) {
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text tone="secondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
});
