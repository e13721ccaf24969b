import type { ComponentProps } from 'react';

import { ProgressBar, Text } from '@/components/common';
import { HEADER_MAX_FONT_SCALE, StackHeader } from '@/components/layout';

interface QuestionHeaderProps extends Pick<
  ComponentProps<typeof StackHeader>,
  'leading' | 'onLeadingPress' | 'actions'
> {
  index: number;
  questionCount: number;
}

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
