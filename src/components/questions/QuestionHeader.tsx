import type { ComponentProps } from 'react';

import { ProgressBar, Text } from '@/components/common';
import { StackHeader } from '@/components/layout';

interface QuestionHeaderProps extends Pick<
  ComponentProps<typeof StackHeader>,
  'leading' | 'onLeadingPress' | 'actions'
> {
  index: number;
  questionCount: number;
}

// The header does not scroll, so its text scales less to leave height for the question.
export const HEADER_MAX_FONT_SCALE = 1.3;

export function QuestionHeader({ index, questionCount, ...headerProps }: QuestionHeaderProps) {
  return (
    <StackHeader
      {...headerProps}
      trailing={
        <Text aria-hidden variant="number" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {index + 1}/{questionCount}
        </Text>
      }
    >
      <ProgressBar
        label={`Question ${index + 1} of ${questionCount}`}
        value={index + 1}
        max={questionCount}
      />
    </StackHeader>
  );
}
