import vectors from '../../../test-vectors/practice.json';

import {
  computeNextScore,
  computeReadiness,
  getBand,
  gradeAnswer,
  isEligible,
  toPercent,
} from './mastery';

test.each(vectors.grading)(
  'choice $chosenIndex for answer $correctIndex grades as $expected',
  (vector) => {
    expect(gradeAnswer(vector.chosenIndex, vector.correctIndex)).toBe(vector.expected);
  },
);

test.each(vectors.masteryStep)('$score with isCorrect $isCorrect becomes $expected', (vector) => {
  expect(computeNextScore(vector.score, vector.isCorrect)).toBe(vector.expected);
});

test.each(vectors.band)('$score is in the $expected band', ({ score, expected }) => {
  expect(getBand(score)).toBe(expected);
});

test.each(vectors.readiness)('readiness $name', ({ subtopics, expected }) => {
  expect(computeReadiness(subtopics)).toBe(expected);
});

test.each(vectors.sevenDayFilter)('the seven-day filter $name', (vector) => {
  expect(isEligible(vector.lastCorrectAt, new Date(vector.now))).toBe(vector.expectedEligible);
});

test.each([
  [0.597, 59],
  [0.6, 60],
  [0.755, 76],
  [0.797, 79],
  [0.8, 80],
])('a score of %d rounds within its band to %i', (score, expected) => {
  expect(toPercent(score)).toBe(expected);
});
