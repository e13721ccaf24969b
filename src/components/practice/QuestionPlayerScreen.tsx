import { StackActions, useNavigation } from '@react-navigation/native';
import { AccessibilityInfo, View } from 'react-native';

import { Banner, Button, Chip } from '@/components/common';
import { Screen } from '@/components/layout';
import { ChoiceList } from '@/components/questions/ChoiceList';
import {
  CurrentQuestionLoader,
  type PlayerProps,
} from '@/components/questions/CurrentQuestionLoader';
import { ExplanationCard } from '@/components/questions/ExplanationCard';
import { QuestionHeader } from '@/components/questions/QuestionHeader';
import { QuestionPrompt } from '@/components/questions/QuestionPrompt';
import { SaveQuestionButton } from '@/components/questions/SaveQuestionButton';
import { useProgress } from '@/hooks/practice/useProgress';
import { useQuestionScroll } from '@/hooks/practice/useQuestionScroll';
import type { ScreenProps } from '@/navigation/routes';
import {
  findAnswer,
  saveDraft,
  setCurrentIndex,
  submitAnswer,
} from '@/services/practice/sessionActions';
import type { LocalAnswer } from '@/types/practice';
import { playHaptic } from '@/utils/haptics';
import { pluralize } from '@/utils/pluralize';
import { getChoiceOrder } from '@/utils/practice/choiceOrder';
import { toPercent } from '@/utils/practice/mastery';
import { getSubtopicTitle } from '@/utils/practice/sessionText';

import { DoubleTapGuard } from './DoubleTapGuard';

export function QuestionPlayerScreen({ route }: ScreenProps<'QuestionPlayer'>) {
  return <CurrentQuestionLoader sessionId={route.params.sessionId} player={QuestionPlayer} />;
}

function QuestionPlayer({ session, question, bank }: PlayerProps) {
  const navigation = useNavigation();
  const { progress } = useProgress();
  const { scrollRef, scrollToExplanation } = useQuestionScroll(question.id);
  const { id: sessionId, currentIndex, questionIds, completedAt } = session;
  const answer = findAnswer(session, question.id);
  const chosenIndex = answer?.chosenIndex ?? session.drafts[question.id];
  const answerProps = { question, chosenIndex, order: getChoiceOrder(sessionId, question.id) };

  function submitChoice(): void {
    const newAnswer = submitAnswer(sessionId, question, progress);
    if (!newAnswer) return;
    void playHaptic(newAnswer.correct ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(newAnswer.correct ? 'Correct' : 'Not quite');
  }

  function showNextQuestion(): void {
    const nextIndex = questionIds.findIndex((questionId) => !findAnswer(session, questionId));
    setCurrentIndex(sessionId, nextIndex);
  }

  function showSummary(): void {
    navigation.dispatch(StackActions.replace('SessionSummary', { sessionId }));
  }

  const footer = answer ? (
    <DoubleTapGuard>
      {completedAt ? (
        <Button label="See summary" onPress={showSummary} />
      ) : (
        <Button label="Next question" onPress={showNextQuestion} />
      )}
    </DoubleTapGuard>
  ) : (
    <Button label="Submit" disabled={chosenIndex === undefined} onPress={submitChoice} />
  );

  return (
    <Screen
      scrollRef={scrollRef}
      footer={footer}
      header={
        <QuestionHeader
          index={currentIndex}
          questionCount={questionIds.length}
          leading="close"
          onLeadingPress={completedAt ? showSummary : undefined}
          actions={<SaveQuestionButton questionId={question.id} />}
        />
      }
    >
      {session.isShortened && currentIndex === 0 && (
        <Banner
          tone="primary"
          title={`A shorter session: ${pluralize(questionIds.length, 'question', 'questions')}`}
          message="That’s all there is for now. Questions you get right come back after 7 days."
        />
      )}
      <QuestionPrompt question={question} bank={bank} />
      <ChoiceList
        {...answerProps}
        isRevealed={answer !== undefined}
        onChoose={(index) => saveDraft(sessionId, question.id, index)}
      />
      {answer && (
        <View onLayout={scrollToExplanation}>
          <ExplanationCard
            {...answerProps}
            trailing={
              <MasteryChip title={getSubtopicTitle(bank, question.subtopic)} answer={answer} />
            }
          />
        </View>
      )}
    </Screen>
  );
}

function MasteryChip({ title, answer }: { title: string; answer: LocalAnswer }) {
  if (!answer.effect) return null;
  const { scoreBefore, scoreAfter } = answer.effect;
  return (
    <Chip
      label={`${title} ${toPercent(scoreBefore)} → ${toPercent(scoreAfter)}`}
      tone={answer.correct ? 'success' : 'danger'}
    />
  );
}
