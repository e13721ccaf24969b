import { buildAreaReport, buildForecast, buildProjection } from '@/testing/progressFixtures';

import { describeExamMargin, describeProjection, describeRemainingWork } from './projectionText';

const TODAY = '2027-01-20';

test.each([
  ['already_ready', 'Ready now', 'has reached 80%'],
  ['not_measured', 'No date yet', 'Answer 12 more new questions in Airframe'],
  ['no_recent_practice', 'No date yet', 'haven’t practiced Airframe in two weeks'],
  ['pace_too_low', 'Over a year', 'At 2 questions a week'],
  ['not_enough_questions', 'No date yet', 'Study the handbook'],
])('status %s gives its reason for having no date', (status, headline, reason) => {
  const report = buildAreaReport({
    forecast: buildForecast({ firstAttemptCount: 8 }),
    projection: buildProjection({
      status,
      readyDate: null,
      sessionsPerWeek: 0,
      questionsPerWeek: 2,
    }),
  });

  expect(describeProjection(report, TODAY)).toEqual({
    headline,
    detail: expect.stringContaining(reason),
  });
});

test('a passed area has no projected date', () => {
  expect(describeProjection(buildAreaReport({ isPassed: true }), TODAY).headline).toBe('Passed');
});

test.each([
  ['2027-01-28', '1 day before your exam'],
  ['2027-01-27', 'On your exam day'],
  ['2027-01-25', '2 days after your exam'],
  ['2027-01-19', undefined],
])('the margin from January 27 to an exam on %s is %s', (examDate, expected) => {
  expect(describeExamMargin(buildAreaReport({ examDate }), TODAY)?.label).toBe(expected);
});

test('a ready date after the exam comes with the daily pace that would meet it', () => {
  const report = buildAreaReport({ examDate: '2027-01-25' });

  expect(describeRemainingWork(report, TODAY)).toContain('15 a day until your exam');
});

test('remaining work states the reachable score when the bank cannot reach 80%', () => {
  const report = buildAreaReport({
    examDate: null,
    projection: buildProjection({ status: 'not_enough_questions', targetScore: 74 }),
  });

  expect(describeRemainingWork(report, TODAY)).toContain('bring your forecast to 74%');
});
