import { Banner, BottomSheet, Button, Text } from '@/components/common';
import type { MergedProgress, SessionOptions } from '@/types/practice';
import { AREA_LABELS } from '@/utils/areas';
import { pluralize } from '@/utils/pluralize';
import { FREE_DRILL_FOCUS_COUNT, STANDARD_SESSION_LENGTH } from '@/utils/practice/sessionRules';
import { describeSessionsLeft } from '@/utils/practice/sessionText';

import { MasteryRow } from './ScoreRow';

interface DrillSheetProps {
  options: SessionOptions;
  progress: MergedProgress | undefined;
  onStart: () => void;
  onClose: () => void;
}

/** Tells a free user what a drill contains, and that it uses a weekly session. */
export function DrillSheet({ options, progress, onStart, onClose }: DrillSheetProps) {
  const mastery = progress?.mastery.find(({ subtopic }) => subtopic === options.subtopic);
  const remainingCount = progress?.sessionQuota.remainingCount;
  const focusCount = Math.min(options.focusQuestionIds?.length ?? Infinity, FREE_DRILL_FOCUS_COUNT);

  return (
    <BottomSheet
      visible
      onClose={onClose}
      overline={mastery ? `${AREA_LABELS[mastery.area]} drill` : 'Drill'}
      title={mastery?.shortTitle ?? 'Practice these questions'}
      footer={<Button label="Start drill" icon="play" onPress={onStart} />}
    >
      {mastery && <MasteryRow title="Your mastery" mastery={mastery} />}
      <Text tone="secondary">
        {pluralize(focusCount, 'question', 'questions')} from this{' '}
        {options.subtopic ? 'subject' : 'list'} and {STANDARD_SESSION_LENGTH - focusCount} from your
        weak areas. Any you got right in the last 7 days are replaced.
      </Text>
      <Banner
        tone="primary"
        title={remainingCount ? describeSessionsLeft(remainingCount) : undefined}
        message="A drill uses one of your weekly sessions."
      />
    </BottomSheet>
  );
}
