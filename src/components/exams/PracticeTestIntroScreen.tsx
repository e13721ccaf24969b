import { useState } from 'react';

import { AreaSelector, Banner } from '@/components/common';
import { OverviewSkeleton } from '@/components/practice/OverviewSkeleton';
import { QueryFallback } from '@/components/sync/QueryFallback';
import { useProgress } from '@/hooks/practice/useProgress';
import { useQuestionBank } from '@/hooks/practice/useQuestionBank';
import { useSelectedArea } from '@/hooks/progress/useSelectedArea';
import type { ScreenProps } from '@/navigation/routes';
import { AREA_LABELS, AREAS } from '@/utils/areas';

import { ExamIntroLayout } from './ExamIntroLayout';
import { ExamOverview } from './ExamOverview';

const RULES = [
  {
    icon: 'timer-outline',
    text: 'The countdown pauses when you leave, unlike the real test’s. At zero, your answers are submitted.',
  },
  { icon: 'flag-outline', text: 'Skip, flag and change answers. A blank counts as wrong.' },
  { icon: 'reader-outline', text: 'Your score and every explanation come at the end.' },
] as const;

export function PracticeTestIntroScreen({ route }: ScreenProps<'PracticeTestIntro'>) {
  const [defaultArea] = useSelectedArea();
  const { progress } = useProgress();
  const { bank, query } = useQuestionBank();
  const [chosenArea, setChosenArea] = useState(route.params?.area);
  const openTest = progress?.openSessions.find(({ kind }) => kind === 'practice_test');
  const area = chosenArea ?? openTest?.area ?? defaultArea;
  const test = bank?.tests.find((item) => item.area === area);

  return (
    <ExamIntroLayout
      kind="practice_test"
      area={area}
      limitNotice={
        <Banner
          tone="primary"
          icon="lock-closed-outline"
          message="Practice tests are part of Premium."
        />
      }
    >
      <AreaSelector areas={AREAS} value={area} onChange={setChosenArea} />
      {test ? (
        <ExamOverview
          title={`Rehearse the ${AREA_LABELS[area]} test`}
          description="Full length, weighted by subject like the FAA’s test blueprint."
          statistics={[
            { value: test.questionCount, caption: 'questions' },
            { value: test.durationMinutes, caption: 'minutes' },
            { value: `${test.passPercent}%`, caption: 'to pass' },
          ]}
          rules={RULES}
        />
      ) : (
        <QueryFallback query={query} skeleton={<OverviewSkeleton />} compact />
      )}
    </ExamIntroLayout>
  );
}
