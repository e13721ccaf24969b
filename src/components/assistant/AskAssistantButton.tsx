import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common';

interface AskAssistantButtonProps {
  questionId: string;
  /** In the bank's order. Null for a question that was left blank. */
  chosenIndex: number | null;
}

export function AskAssistantButton({ questionId, chosenIndex }: AskAssistantButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      label="Ask assistant why"
      icon="chatbubbles-outline"
      size="medium"
      variant="tonal"
      onPress={() => navigation.navigate('Chat', { question: { questionId, chosenIndex } })}
    />
  );
}
