import { StyleSheet } from 'react-native';

import { Row, ValueChip } from '@/components/common';

interface PromptChipsProps {
  prompts: string[];
  canSend: boolean;
  onSend: (text: string) => void;
}

export function PromptChips({ prompts, canSend, onSend }: PromptChipsProps) {
  return (
    <Row wrap style={styles.chips}>
      {prompts.map((prompt) => (
        <ValueChip
          key={prompt}
          label={prompt}
          shape="pill"
          disabled={!canSend}
          onPress={() => onSend(prompt)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already separate the rows.
  chips: { rowGap: 2 },
});
