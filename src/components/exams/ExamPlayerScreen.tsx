import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, ValueChip } from '@/components/common';
import { Screen } from '@/components/layout';
import { ChoiceList } from '@/components/questions/ChoiceList';
import {
  CurrentQuestionLoader,
  type PlayerProps,
} from '@/components/questions/CurrentQuestionLoader';
import { PagerButtons } from '@/components/questions/PagerButtons';
import { QuestionHeader } from '@/components/questions/QuestionHeader';
import { QuestionPrompt } from '@/components/questions/QuestionPrompt';
import { useQuestionScroll } from '@/hooks/practice/useQuestionScroll';
import type { ScreenProps } from '@/navigation/routes';
import {
  saveDraft,
  setCurrentIndex,
  submitExam,
  toggleFlag,
} from '@/services/practice/sessionActions';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/styles';
import { getChoiceOrder } from '@/utils/practice/choiceOrder';

import { ExamTimer } from './ExamTimer';
import { QuestionGridSheet } from './QuestionGridSheet';
import { SubmitExamDialog } from './SubmitExamDialog';

/** The diagnostic and the practice test. Choices are drafts, and nothing is graded until the end. */
export function ExamPlayerScreen({ route }: ScreenProps<'ExamPlayer'>) {
  return <CurrentQuestionLoader sessionId={route.params.sessionId} player={ExamPlayer} />;
}

function ExamPlayer({ session, question, bank }: PlayerProps) {
  const navigation = useNavigation();
  const { scrollRef } = useQuestionScroll(question.id);
  const [overlay, setOverlay] = useState<'grid' | 'submit' | null>(null);
  const { id: sessionId, questionIds, drafts, flaggedIds } = session;
  const position = { index: session.currentIndex, questionCount: questionIds.length };
  const test = bank.tests.find(({ area }) => area === session.area);
  const isBlank = (questionId: string) => drafts[questionId] === undefined;
  const blankCount = questionIds.filter(isBlank).length;

  function showQuestion(index: number): void {
    setOverlay(null);
    setCurrentIndex(sessionId, index);
  }

  function submitAnswers(): void {
    submitExam(sessionId, bank);
    // The introduction is removed too, so that closing the results does not offer another exam.
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('ExamResults', { sessionId });
  }

  function handleTimeUp(): void {
    showToast({ message: 'Time’s up. Your answers were submitted.' });
    submitAnswers();
  }

  const header = (
    <>
      <QuestionHeader
        {...position}
        leading="close"
        actions={
          <IconButton
            icon="grid-outline"
            label="All questions"
            tone="secondary"
            onPress={() => setOverlay('grid')}
          />
        }
      />
      <Row style={styles.toolbar}>
        <ExamTimer
          sessionId={sessionId}
          limitSeconds={test && test.durationMinutes * 60}
          onTimeUp={handleTimeUp}
        />
        <ValueChip
          label={flaggedIds.includes(question.id) ? 'Flagged' : 'Flag'}
          aria-label="Flag for review"
          icon="flag-outline"
          selected={flaggedIds.includes(question.id)}
          onPress={() => toggleFlag(sessionId, question.id)}
        />
      </Row>
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      footer={
        <PagerButtons
          {...position}
          onIndexChange={showQuestion}
          finishLabel="Finish"
          onFinish={() => setOverlay('submit')}
        />
      }
    >
      <QuestionPrompt question={question} bank={bank} />
      <ChoiceList
        question={question}
        order={getChoiceOrder(sessionId, question.id)}
        chosenIndex={drafts[question.id]}
        onChoose={(index) => saveDraft(sessionId, question.id, index)}
      />
      <QuestionGridSheet
        visible={overlay === 'grid'}
        session={session}
        blankCount={blankCount}
        onSelect={showQuestion}
        onFinish={() => setOverlay('submit')}
        onClose={() => setOverlay(null)}
      />
      <SubmitExamDialog
        visible={overlay === 'submit'}
        blankCount={blankCount}
        flaggedCount={flaggedIds.length}
        onSubmit={submitAnswers}
        onShowFirstBlank={() => showQuestion(questionIds.findIndex(isBlank))}
        onClose={() => setOverlay(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
