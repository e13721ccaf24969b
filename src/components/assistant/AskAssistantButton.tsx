import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common';
import type { ButtonProps } from '@/components/common/Button';

interface AskAssistantButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  questionId: string;
  /** In the bank's order. Null for a question that was left blank. */
  chosenIndex: number | null;
}

export function AskAssistantButton({
  questionId,
  chosenIndex,
  variant = 'tonal',
  style,
}: AskAssistantButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      label="Ask assistant why"
      icon="chatbubbles-outline"
      size="medium"
      variant={variant}
      style={style}
      onPress={() => navigation.navigate('Chat', { question: { questionId, chosenIndex } })}
    />
  );
}
