import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { DoubleTapGuard } from '@/components/practice/DoubleTapGuard';
import { useQuestionBank } from '@/hooks/practice/useQuestionBank';
import { useQuestionScroll } from '@/hooks/practice/useQuestionScroll';
import type { ScreenProps } from '@/navigation/routes';
import { getChoiceOrder } from '@/utils/practice/choiceOrder';

import { ChoiceList } from './ChoiceList';
import { ExplanationCard } from './ExplanationCard';
import { QuestionFallbackScreen } from './QuestionFallbackScreen';
import { QuestionPrompt } from './QuestionPrompt';
import { SaveQuestionButton } from './SaveQuestionButton';

/** One question outside a session. A choice made here is not recorded. */
export function QuestionDetailScreen({ navigation, route }: ScreenProps<'QuestionDetail'>) {
  const { questionId } = route.params;
  const { bank, query } = useQuestionBank();
  const { scrollRef, scrollToExplanation } = useQuestionScroll(questionId);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const [isRevealed, setIsRevealed] = useState(false);
  const question = bank?.questions.get(questionId);

  if (!bank || !question) {
    return <QuestionFallbackScreen query={query} isMissing={bank !== undefined} />;
  }
  const answerProps = { question, chosenIndex, order: getChoiceOrder(route.key, questionId) };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader
          title="Self-check"
          subtitle="Doesn’t change your mastery"
          actions={<SaveQuestionButton questionId={questionId} />}
        />
      }
      footer={
        isRevealed ? (
          <DoubleTapGuard>
            <Button label="Done" onPress={navigation.goBack} />
          </DoubleTapGuard>
        ) : (
          <Button label="Show answer" onPress={() => setIsRevealed(true)} />
        )
      }
    >
      <QuestionPrompt question={question} bank={bank} />
      <ChoiceList {...answerProps} isRevealed={isRevealed} onChoose={setChosenIndex} />
      {isRevealed && (
        <View onLayout={scrollToExplanation}>
          <ExplanationCard {...answerProps} />
        </View>
      )}
    </Screen>
  );
}
