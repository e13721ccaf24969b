import { View } from 'react-native';

import { Text } from './Text';

export function Statistic({ value, caption }: { value: string | number; caption: string }) {
  return (
    <View accessible>
      <Text variant="headline">{value}</Text>
      <Text variant="secondary" tone="secondary">
        {caption}
      </Text>
    </View>
  );
}
