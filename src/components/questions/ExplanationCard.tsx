import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AskAssistantButton } from '@/components/assistant/AskAssistantButton';
import { Card, Divider, Row, SourceLink, Text } from '@/components/common';
import type { BankQuestion } from '@/services/api/generated';
import { spacing } from '@/styles';
import { getChoiceLetter } from '@/utils/practice/choiceOrder';

import { ReportProblemButton } from './ReportProblemButton';

interface ExplanationCardProps {
  question: BankQuestion;
  order: number[];
  /** Null for a blank. Undefined when the question is only being read. */
  chosenIndex?: number | null;
  /** Shown beside the verdict. */
  trailing?: ReactNode;
}

function getVerdict(chosenIndex: number | null | undefined, correctIndex: number) {
  if (chosenIndex === undefined) return { title: 'Explanation', tone: 'default' } as const;
  if (chosenIndex === correctIndex) return { title: 'Correct', tone: 'success' } as const;
  return { title: chosenIndex === null ? 'Left blank' : 'Not quite', tone: 'danger' } as const;
}

export function ExplanationCard({ question, order, chosenIndex, trailing }: ExplanationCardProps) {
  const { id, correctIndex, choiceExplanations, reference } = question;
  const verdict = getVerdict(chosenIndex, correctIndex);
  const correctLetter = getChoiceLetter(order.indexOf(correctIndex));
  const isWrongChoice = typeof chosenIndex === 'number' && chosenIndex !== correctIndex;
  const wrongChoiceExplanation = isWrongChoice ? choiceExplanations[chosenIndex] : null;

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="section" tone={verdict.tone}>
          {verdict.title}
        </Text>
        {trailing}
      </Row>
      {wrongChoiceExplanation ? (
        <LabeledParagraph label="Your answer" text={wrongChoiceExplanation} />
      ) : null}
      <LabeledParagraph label={`Why ${correctLetter} is right`} text={question.explanation} />
      <Divider />
      <SourceLink title={reference.title} subtitle={reference.section} url={reference.url} />
      <View>
        <AskAssistantButton questionId={id} chosenIndex={chosenIndex ?? null} />
        <Row justify="space-between" wrap style={styles.footer}>
          <Text variant="caption" tone="secondary">
            ACS {question.acsCode}
          </Text>
          <ReportProblemButton question={question} />
        </Row>
      </View>
    </Card>
  );
}

function LabeledParagraph({ label, text }: { label: string; text: string }) {
  return (
    <View style={styles.paragraph}>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  paragraph: { gap: spacing.xs },
  footer: { marginTop: spacing.xs },
});
