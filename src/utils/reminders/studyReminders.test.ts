import { format } from 'date-fns/format';

import { getWeekdayOccurrences } from './occurrences';
import { buildStudyReminders } from './studyReminders';

// A Saturday, on the clock of the machine that runs the test.
const NOW = new Date('2027-01-09T12:00');
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const GENERAL_EXAM = { area: 'G', date: '2027-01-25' };

function buildReminders(preferences, plan = {}) {
  return buildStudyReminders(
    { weekdays: [1, 3], time: '19:00', ...preferences },
    {
      weeklyGoal: 3,
      targetAreas: ['G', 'A', 'P'],
      passedAreas: [],
      examDates: [GENERAL_EXAM],
      ...plan,
    },
    NOW,
  );
}

function formatInstant(instant) {
  return format(instant, 'MM-dd HH:mm');
}

function getTimes(reminders) {
  return reminders.map(({ fireAt }) => formatInstant(fireAt));
}

test('nothing is scheduled while every reminder is off', () => {
  expect(buildReminders({})).toEqual([]);
});

test('study day reminders fall on the chosen weekdays', () => {
  const times = getTimes(buildReminders({ isStudyDayEnabled: true }));

  expect(times.slice(0, 3)).toEqual(['01-11 19:00', '01-13 19:00', '01-18 19:00']);
});

test.each([
  ['12:01', '01-09 12:01'],
  ['12:00', '01-16 12:00'],
])('at noon on Saturday, the first Saturday reminder for %s is %s', (time, expectedTime) => {
  const reminders = buildReminders({ isStudyDayEnabled: true, weekdays: [6], time });

  expect(getTimes(reminders)[0]).toBe(expectedTime);
});

test('an empty weekday selection schedules nothing', () => {
  expect(buildReminders({ isStudyDayEnabled: true, weekdays: [] })).toEqual([]);
});

test('exam reminders fall 7, 3 and 1 days before the exam', () => {
  const times = getTimes(buildReminders({ isExamEnabled: true }));

  expect(times).toEqual(['01-18 19:00', '01-22 19:00', '01-24 19:00']);
});

test('an exam tomorrow has only its last reminder', () => {
  const examDates = [{ area: 'A', date: '2027-01-10' }];

  const reminders = buildReminders({ isExamEnabled: true }, { examDates });

  expect(reminders.map(({ title }) => title)).toEqual(['Your Airframe test is tomorrow']);
});

test.each([{ passedAreas: ['G'] }, { targetAreas: ['A'] }])(
  'the General exam has no reminders with %j',
  (plan) => {
    expect(buildReminders({ isExamEnabled: true }, plan)).toEqual([]);
  },
);

test('the inactivity reminder fires once, after more than 7 full days', () => {
  const reminders = buildReminders({ isInactivityEnabled: true, time: '06:00' });

  expect(getTimes(reminders)).toEqual(['01-17 06:00']);
});

test('an exam reminder replaces the study day reminder of its date', () => {
  const reminders = buildReminders({ isStudyDayEnabled: true, isExamEnabled: true });

  const sameDayReminders = reminders.filter(
    ({ fireAt }) => formatInstant(fireAt) === '01-18 19:00',
  );
  expect(sameDayReminders.map(({ title }) => title)).toEqual(['Your General test is in one week']);
});

test('at most 31 reminders are pending', () => {
  const examDates = ['G', 'A', 'P'].map((area) => ({ area, date: '2027-06-01' }));
  const preferences = { isStudyDayEnabled: true, isExamEnabled: true, isInactivityEnabled: true };

  expect(buildReminders(preferences, { examDates })).toHaveLength(31);
});

test('weekday occurrences end on the last date', () => {
  const occurrences = getWeekdayOccurrences({
    weekdays: EVERY_DAY,
    time: '19:00',
    after: NOW,
    maxCount: 10,
    lastDate: '2027-01-10',
  });

  expect(occurrences.map(formatInstant)).toEqual(['01-09 19:00', '01-10 19:00']);
});
