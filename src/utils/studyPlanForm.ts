import { z } from 'zod';

import type { Account, AccountChanges, Area } from '@/services/api/generated';
import { zArea, zExamDateChange } from '@/services/api/generated/zod.gen';

import { AREA_LABELS } from './areas';
import type { CalendarDate } from './dates';

const fieldsSchema = z.object({
  targetAreas: z.array(zArea).min(1, 'Choose at least one test.'),
  examDates: z.partialRecord(zArea, zExamDateChange.shape.date),
  weeklyGoal: z.number(),
});

export type StudyPlanValues = z.infer<typeof fieldsSchema>;

export function getStudyPlanValues(account: Account): StudyPlanValues {
  return {
    targetAreas: account.targetAreas,
    examDates: Object.fromEntries(account.examDates.map(({ area, date }) => [area, date])),
    weeklyGoal: account.weeklyGoal,
  };
}

/** An exam date is validated only when it differs from the one in `account`. */
export function createStudyPlanSchema(account: Account, today: CalendarDate) {
  return fieldsSchema.superRefine((values, context) => {
    const pastExam = listChangedExamDates(values, account).find(({ date }) => date && date < today);
    if (!pastExam) return;
    const message = `Pick today or a later date for ${AREA_LABELS[pastExam.area]}.`;
    context.addIssue({ code: 'custom', path: ['examDates'], message });
  });
}

export function toAccountChanges(values: StudyPlanValues, account: Account): AccountChanges {
  return { ...values, examDates: listChangedExamDates(values, account), isOnboarded: true };
}

function listChangedExamDates({ targetAreas, examDates }: StudyPlanValues, account: Account) {
  return targetAreas
    .map((area) => ({ area, date: examDates[area] ?? null }))
    .filter(({ area, date }) => date !== findExamDate(account, area));
}

function findExamDate({ examDates }: Account, area: Area): CalendarDate | null {
  return examDates.find((exam) => exam.area === area)?.date ?? null;
}
