import { IconButton } from '@/components/common';
import { useSavedQuestions } from '@/hooks/practice/useQuestionLists';
import { setQuestionSaved } from '@/services/practice/questionLists';
import { playHaptic } from '@/utils/haptics';

export function SaveQuestionButton({ questionId }: { questionId: string }) {
  const isSaved = useSavedQuestions().items.some((item) => item.questionId === questionId);

  function toggleSaved(): void {
    void playHaptic('selection');
    setQuestionSaved(questionId, !isSaved);
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? 'Remove from saved' : 'Save question'}
      tone={isSaved ? 'primary' : 'secondary'}
      onPress={toggleSaved}
    />
  );
}
