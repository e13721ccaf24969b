import { computeTileLayout } from './tileLayout';

test.each([
  [358, 1, 3],
  [328, 1, 3],
  [288, 1, 2],
  [358, 1.5, 2],
  [288, 2, 1],
])('a grid of %i points at font scale %d has %i columns', (gridWidth, fontScale, expected) => {
  expect(computeTileLayout(gridWidth, fontScale).columnCount).toBe(expected);
});
