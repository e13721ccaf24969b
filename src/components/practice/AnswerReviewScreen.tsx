import { useState } from 'react';

import { Screen } from '@/components/layout';
import { ChoiceList } from '@/components/questions/ChoiceList';
import { ExplanationCard } from '@/components/questions/ExplanationCard';
import { PagerButtons } from '@/components/questions/PagerButtons';
import { QuestionFallbackScreen } from '@/components/questions/QuestionFallbackScreen';
import { QuestionHeader } from '@/components/questions/QuestionHeader';
import { QuestionPrompt } from '@/components/questions/QuestionPrompt';
import { SaveQuestionButton } from '@/components/questions/SaveQuestionButton';
import { useQuestionScroll } from '@/hooks/practice/useQuestionScroll';
import { useSessionOutcome } from '@/hooks/practice/useSessionOutcome';
import type { ScreenProps } from '@/navigation/routes';
import { getChoiceOrder } from '@/utils/practice/choiceOrder';

/** Pages through the questions of a completed session, each with its explanation. */
export function AnswerReviewScreen({ navigation, route }: ScreenProps<'AnswerReview'>) {
  const { sessionId, missesOnly, subtopic } = route.params;
  const { bank, outcome, query } = useSessionOutcome(sessionId);
  const [index, setIndex] = useState(0);
  const items = (outcome?.results ?? [])
    .filter((result) => !missesOnly || !result.correct)
    .filter((result) => !subtopic || result.subtopic === subtopic)
    .flatMap(({ questionId, chosenIndex }) => {
      const question = bank?.questions.get(questionId);
      return question
        ? { question, chosenIndex, order: getChoiceOrder(sessionId, questionId) }
        : [];
    });
  const item = items[index];
  const { scrollRef } = useQuestionScroll(item?.question.id ?? '');

  if (!bank || !item) {
    return <QuestionFallbackScreen query={query} isMissing={Boolean(bank && outcome)} />;
  }
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <QuestionHeader
          index={index}
          questionCount={items.length}
          actions={<SaveQuestionButton questionId={item.question.id} />}
        />
      }
      footer={
        <PagerButtons
          index={index}
          questionCount={items.length}
          onIndexChange={setIndex}
          finishLabel="Done"
          onFinish={navigation.goBack}
        />
      }
    >
      <QuestionPrompt question={item.question} bank={bank} />
      <ChoiceList {...item} isRevealed />
      <ExplanationCard {...item} />
    </Screen>
  );
}
