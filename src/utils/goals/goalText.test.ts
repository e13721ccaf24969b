import type { Goal } from '@/services/api/generated';
import { buildClosedGoal, buildGoal } from '@/testing/goalFixtures';

import { describeOutcome, describeProgress, formatMinutes } from './goalText';

test.each<[string, Partial<Goal>]>([
  ['11 of 20', { unit: 'question', progressValue: 11, targetValue: 20 }],
  ['4.5 of 15 h', { unit: 'hour', progressValue: 4.5, targetValue: 15 }],
  ['Not taken yet', { unit: 'percent', progressValue: 0, targetValue: 80 }],
  ['Best score 79%', { unit: 'percent', progressValue: 79.6, targetValue: 80 }],
])('describes progress as "%s"', (expectedText, fields) => {
  expect(describeProgress(buildGoal(fields))).toBe(expectedText);
});

test.each<[string, Partial<Goal>]>([
  ['Goal reached', { status: 'done' }],
  ['Dropped', { status: 'dismissed', dismissReason: 'deferred' }],
  ['Dismissed · Too much', { status: 'dismissed', dismissReason: 'too_large', startsOn: null }],
  ['You passed.', { status: 'dismissed', closeReason: 'area_passed', closeMessage: 'You passed.' }],
])('describes an outcome as "%s"', (expectedText, fields) => {
  expect(describeOutcome(buildClosedGoal(fields))).toBe(expectedText);
});

test.each([
  [25, '25 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
  expect(formatMinutes(minuteCount)).toBe(expectedText);
});
