import { useState } from 'react';

import {
  AreaSelector,
  Card,
  Chip,
  ListGroup,
  ListRow,
  SectionHeader,
  Text,
} from '@/components/common';
import { ScoreRow, ScoreValue } from '@/components/practice/ScoreRow';
import type { Area, QuestionResult } from '@/services/api/generated';
import type { QuestionBank } from '@/types/practice';
import { AREA_LABELS, AREAS } from '@/utils/areas';
import { getScoreTone } from '@/utils/practice/mastery';
import { computeScore } from '@/utils/practice/sessionOutcome';

interface ExamBreakdownProps {
  results: QuestionResult[];
  bank: QuestionBank;
  onReviewSubtopic: (subtopic: string) => void;
}

/** The scores per area, when there are several, and per subtopic, weakest first. */
export function ExamBreakdown({ results, bank, onReviewSubtopic }: ExamBreakdownProps) {
  const areas = AREAS.filter((area) => results.some((result) => result.area === area));
  const [selectedArea, setSelectedArea] = useState(areas[0] ?? 'G');
  const subtopicScores = bank.subtopics
    .filter(({ area }) => area === selectedArea)
    .map((subtopic) => ({
      ...subtopic,
      ...computeScore(results.filter((result) => result.subtopic === subtopic.code)),
    }))
    .filter(({ questionCount }) => questionCount > 0)
    .sort((first, second) => first.ratio - second.ratio);

  return (
    <>
      {areas.length > 1 && (
        <Card>
          <Text role="heading" variant="section">
            By area
          </Text>
          {areas.map((area) => (
            <AreaScoreRow key={area} area={area} results={results} />
          ))}
        </Card>
      )}
      <SectionHeader title="By subject" detail="Tap for explanations" />
      <AreaSelector areas={areas} value={selectedArea} onChange={setSelectedArea} />
      <ListGroup>
        {subtopicScores.map(({ code, shortTitle, correctCount, questionCount, ratio }) => (
          <ListRow
            key={code}
            title={shortTitle}
            trailing={
              <Chip label={`${correctCount} of ${questionCount}`} tone={getScoreTone(ratio)} />
            }
            onPress={() => onReviewSubtopic(code)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function AreaScoreRow({ area, results }: { area: Area; results: QuestionResult[] }) {
  const score = computeScore(results.filter((result) => result.area === area));

  return (
    <ScoreRow title={AREA_LABELS[area]} score={score.ratio}>
      <Text variant="secondary" tone="secondary">
        {score.correctCount} of {score.questionCount} ·
      </Text>
      <ScoreValue score={score.ratio} unit="%" />
    </ScoreRow>
  );
}
