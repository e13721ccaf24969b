import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { AiNotice, Card, Logo, Row, SectionHeader, SkeletonList, Text } from '@/components/common';
import { suggestionsQuery } from '@/services/assistant/conversationService';
import { spacing } from '@/styles';

import { PromptChips } from './PromptChips';

interface ChatSuggestionsProps {
  canSend: boolean;
  onSend: (text: string) => void;
}

const STARTER_PROMPTS = [
  'Drill me on my weak subjects',
  'Explain my last miss',
  'What’s the passing score?',
];

export function ChatSuggestions({ canSend, onSend }: ChatSuggestionsProps) {
  const { data: suggestions = [], isLoading } = useQuery(suggestionsQuery);

  return (
    <>
      <Row gap="md" style={styles.heading}>
        <Logo />
        <Text role="heading" variant="headline" style={styles.title}>
          What do you want to know?
        </Text>
      </Row>
      {(isLoading || suggestions.length > 0) && (
        <SectionHeader title="From your weak subjects" variant="overline" />
      )}
      {isLoading && <SkeletonList />}
      {suggestions.map(({ text, subtopic, subtopicTitle }) => (
        <Card
          key={subtopic}
          testID="suggested-question"
          onPress={canSend ? () => onSend(text) : undefined}
          style={styles.suggestion}
        >
          <Text variant="caption" weight="semibold" tone={canSend ? 'primary' : 'secondary'}>
            {subtopicTitle}
          </Text>
          <Text weight="medium" tone={canSend ? 'default' : 'secondary'}>
            {text}
          </Text>
        </Card>
      ))}
      <PromptChips prompts={STARTER_PROMPTS} canSend={canSend} onSend={onSend} />
      <AiNotice />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
  title: { flex: 1 },
  suggestion: { gap: spacing.xs, paddingVertical: spacing.md },
});
