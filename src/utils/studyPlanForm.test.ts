import { buildAccount } from '@/testing/testUser';

import { createStudyPlanSchema, getStudyPlanValues, toAccountChanges } from './studyPlanForm';

const account = buildAccount({ examDates: [{ area: 'G', date: '2027-01-10' }] });
const schema = createStudyPlanSchema(account, '2027-01-20');
const savedValues = getStudyPlanValues(account);

test('a past exam date that is unchanged is valid', () => {
  expect(schema.safeParse(savedValues).success).toBe(true);
});

test('an exam date can change to today', () => {
  expect(schema.safeParse({ ...savedValues, examDates: { G: '2027-01-20' } }).success).toBe(true);
});

test('an exam date cannot change to yesterday', () => {
  const { error } = schema.safeParse({ ...savedValues, examDates: { G: '2027-01-19' } });

  expect(error.issues[0].message).toBe('Pick today or a later date for General.');
});

test('a cleared exam date is sent as null', () => {
  const changes = toAccountChanges({ ...savedValues, examDates: { G: null } }, account);

  expect(changes.examDates).toEqual([{ area: 'G', date: null }]);
});

test('the exam date of an unselected area is not sent', () => {
  const values = { ...savedValues, targetAreas: ['P'], examDates: { A: '2027-02-01' } };

  expect(toAccountChanges(values, account).examDates).toEqual([]);
});
