interface ScoreAxis {
  minimum: number;
  step: number;
  sectionCount: number;
}

const MAX_SCORE = 100;
const STEPS = [1, 2, 5, 10, 20];
const MIN_SECTION_COUNT = 2;
const MAX_SECTION_COUNT = 4;
const FULL_AXIS = { minimum: 0, step: 25, sectionCount: 4 };

/** Returns the narrowest axis with round labels that covers `scores`, each from 0 to 100. */
export function computeScoreAxis(scores: number[]): ScoreAxis {
  const axes = STEPS.map((step) => {
    // Strictly below the lowest score, so that a flat line is not drawn on the x-axis.
    const lowerBound = Math.max(Math.ceil(Math.min(...scores) / step) - 1, 0) * step;
    const minimum = Math.min(lowerBound, MAX_SCORE - MIN_SECTION_COUNT * step);
    const neededSectionCount = Math.ceil((Math.max(...scores) - minimum) / step);
    return { minimum, step, sectionCount: Math.max(neededSectionCount, MIN_SECTION_COUNT) };
  });
  return axes.find(({ sectionCount }) => sectionCount <= MAX_SECTION_COUNT) ?? FULL_AXIS;
}
