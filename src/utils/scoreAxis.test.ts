import { computeScoreAxis } from './scoreAxis';

test.each([
  ['a narrow range', [66.4, 72.1], { minimum: 66, step: 2, sectionCount: 4 }],
  ['a wide range', [57, 71], { minimum: 55, step: 5, sectionCount: 4 }],
  ['one score', [70], { minimum: 69, step: 1, sectionCount: 2 }],
  ['a perfect score', [100], { minimum: 98, step: 1, sectionCount: 2 }],
  ['the full range', [3, 98], { minimum: 0, step: 25, sectionCount: 4 }],
])('covers %s within 0 to 100', (_, scores, expectedAxis) => {
  expect(computeScoreAxis(scores)).toEqual(expectedAxis);
});
