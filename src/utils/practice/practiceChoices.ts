import type { Area, SubtopicMastery } from '@/services/api/generated';
import type { SessionOptions } from '@/types/practice';

/** The state of the premium Practice Setup form. */
export interface PracticeChoices {
  mode: 'weakAreas' | 'subjects' | 'random';
  areas: Area[];
  /** An area that has no subtopic here is used whole. */
  subtopics: string[];
  length: number;
}

export function isValidChoice({ mode, areas }: PracticeChoices): boolean {
  return mode === 'weakAreas' || areas.length > 0;
}

export function toSessionOptions(
  { mode, areas, subtopics, length }: PracticeChoices,
  mastery: SubtopicMastery[],
): SessionOptions {
  if (mode === 'weakAreas') return { kind: 'practice', length };
  if (mode === 'random') return { kind: 'practice', length, areas, isRandom: true };
  const subtopicsInAreas = mastery
    .filter(({ area, subtopic }) => areas.includes(area) && subtopics.includes(subtopic))
    .map(({ subtopic }) => subtopic);
  return { kind: 'practice', length, areas, subtopics: subtopicsInAreas };
}
