import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useToday';
import type { Area } from '@/services/api/generated';
import { getStudyAreas } from '@/utils/practice/mastery';

/** One of the target areas. The default has the nearest exam, or is the first one not passed. */
export function useSelectedArea(): [Area, (area: Area) => void] {
  const { targetAreas, passedAreas, examDates } = useAccount();
  const today = useToday();
  const [chosenArea, setChosenArea] = useState<Area | null>(null);
  if (chosenArea && targetAreas.includes(chosenArea)) return [chosenArea, setChosenArea];

  const studyAreas = getStudyAreas(targetAreas, passedAreas);
  const [nearestExam] = examDates
    .filter(({ area, date }) => studyAreas.includes(area) && date >= today)
    .sort((first, second) => first.date.localeCompare(second.date));
  return [nearestExam?.area ?? studyAreas[0] ?? 'G', setChosenArea];
}
