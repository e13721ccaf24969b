import { FORECAST_PROJECTION } from '@/testing/goalFixtures';

import { projectScores, trimHistory } from './projection';

test('spreads the gain evenly up to the due date', () => {
  expect(projectScores(FORECAST_PROJECTION, '2027-01-22', 2)).toEqual({
    withGoal: [70, 71, 72],
    withoutGoal: [70, 70, 70],
  });
});

test('shows the whole gain of a goal that is due today', () => {
  expect(projectScores(FORECAST_PROJECTION, '2027-01-20', 2).withGoal).toEqual([70, 72]);
});

test('the history starts after the last score that is far from today’s', () => {
  const history = [82, 71, 80, 83].map((score, index) => ({ day: `2027-01-1${index}`, score }));

  expect(trimHistory(history).map(({ score }) => score)).toEqual([80, 83]);
});
