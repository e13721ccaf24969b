import { Chip, Text } from '@/components/common';
import type { BankQuestion } from '@/services/api/generated';
import type { QuestionBank } from '@/types/practice';
import { AREA_LABELS } from '@/utils/areas';
import { getSubtopicTitle } from '@/utils/practice/sessionText';

import { QuestionFigure } from './QuestionFigure';

interface QuestionPromptProps {
  question: BankQuestion;
  bank: QuestionBank;
}

export function QuestionPrompt({ question, bank }: QuestionPromptProps) {
  const { id, area, subtopic, stem, figureUrl, figureDescription } = question;

  return (
    <>
      <Chip label={`${AREA_LABELS[area]} · ${getSubtopicTitle(bank, subtopic)}`} />
      <Text role="heading" variant="question" testID={`question-${id}`}>
        {stem}
      </Text>
      {figureUrl ? (
        <QuestionFigure key={id} url={figureUrl} description={figureDescription ?? 'Figure'} />
      ) : null}
    </>
  );
}
