import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Row, Text, Touchable } from '@/components/common';
import { spacing } from '@/styles';

interface QuestionListRowProps {
  subtopicTitle: string;
  stem: string;
  detail: string;
  isDue: boolean;
  onPress: () => void;
}

export function QuestionListRow({
  subtopicTitle,
  stem,
  detail,
  isDue,
  onPress,
}: QuestionListRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="overline" tone="secondary">
          {subtopicTitle}
        </Text>
        <Text weight="medium" numberOfLines={3}>
          {stem}
        </Text>
        <Row wrap>
          {isDue && <Chip label="Due for review" tone="primary" />}
          <Text variant="secondary" tone="secondary">
            {detail}
          </Text>
        </Row>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
