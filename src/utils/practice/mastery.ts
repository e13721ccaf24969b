// The server has the same rules. test-vectors/practice.json checks both implementations.
import type { Area, MasteryBand, SubtopicMastery } from '@/services/api/generated';
import type { Tone } from '@/styles';

const INITIAL_READINESS = 50;
export const AMBER_THRESHOLD = 0.6;
export const GREEN_THRESHOLD = 0.8;
// The arithmetic runs on integer ten-thousandths, so that halves round up exactly.
const SCORE_SCALE = 10_000;
const REPEAT_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

export const BAND_TONES: Record<MasteryBand, Tone> = {
  red: 'danger',
  amber: 'warning',
  green: 'success',
};

/** A blank (`chosenIndex` null) is wrong. */
export function gradeAnswer(chosenIndex: number | null, correctIndex: number): boolean {
  return chosenIndex === correctIndex;
}

/** Returns 0.7 × score + 0.3 × result, rounded to four decimals. */
export function computeNextScore(score: number, isCorrect: boolean): number {
  const weightedSum = 7 * scaleScore(score) + (isCorrect ? 3 * SCORE_SCALE : 0);
  return Math.round(weightedSum / 10) / SCORE_SCALE;
}

export function getBand(score: number): MasteryBand {
  if (score >= GREEN_THRESHOLD) return 'green';
  return score >= AMBER_THRESHOLD ? 'amber' : 'red';
}

export function getScoreTone(score: number): Tone {
  return BAND_TONES[getBand(score)];
}

/** Rounds a score from 0 to 1 to an integer percent within its band: 0.797 is amber, so it is 79. */
export function toPercent(score: number): number {
  const percent = Math.round(scaleScore(score) / 100);
  return getBand(percent / 100) === getBand(score) ? percent : percent - 1;
}

/** Returns the mean score weighted by question count, from 0 to 100. */
export function computeReadiness(
  subtopics: Pick<SubtopicMastery, 'score' | 'questionCount'>[],
): number {
  let weightedSum = 0;
  let totalQuestionCount = 0;
  for (const { score, questionCount } of subtopics) {
    weightedSum += scaleScore(score) * questionCount;
    totalQuestionCount += questionCount;
  }
  if (totalQuestionCount === 0) return INITIAL_READINESS;
  return Math.round((100 * weightedSum) / (SCORE_SCALE * totalQuestionCount));
}

export function computeAreaReadiness(mastery: SubtopicMastery[], areas: Area[]): number {
  return computeReadiness(mastery.filter(({ area }) => areas.includes(area)));
}

/** Lists the subtopics of the unpassed target areas, or of all of them once all are passed. */
export function listWeakestFirst(progress: {
  mastery: SubtopicMastery[];
  targetAreas: Area[];
  passedAreas: Area[];
}): SubtopicMastery[] {
  const studyAreas = getStudyAreas(progress.targetAreas, progress.passedAreas);
  return progress.mastery
    .filter(({ area }) => studyAreas.includes(area))
    .sort((first, second) => first.score - second.score);
}

export function getStudyAreas(targetAreas: Area[], passedAreas: Area[]): Area[] {
  const unpassedAreas = targetAreas.filter((area) => !passedAreas.includes(area));
  return unpassedAreas.length > 0 ? unpassedAreas : targetAreas;
}

/** The seven-day rule: a question answered correctly is not repeated for 168 hours. */
export function isEligible(lastCorrectAt: string | null, now: Date): boolean {
  return lastCorrectAt === null || now.getTime() - Date.parse(lastCorrectAt) >= REPEAT_INTERVAL_MS;
}

function scaleScore(score: number): number {
  return Math.round(score * SCORE_SCALE);
}
