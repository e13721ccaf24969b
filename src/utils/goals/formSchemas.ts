import { z } from 'zod';

import {
  zCertificationProfile,
  zGoal,
  zGoalPreferences,
  zNewGoal,
  zRecommendationRequest,
} from '@/services/api/generated/zod.gen';
import { createTextSchema } from '@/utils/textSchema';

export const goalFormSchema = zGoal.pick({ dueDate: true, reminder: true }).extend({
  text: createTextSchema(zNewGoal.shape.text, 'Say what you want to get done.'),
});

// The generated field is a string inside `default`, `optional` and `nullable`.
const serverNoteSchema = zRecommendationRequest.shape.note.unwrap().unwrap().unwrap();

export const noteFormSchema = z.object({
  note: createTextSchema(serverNoteSchema, 'Write a note first.'),
});

export const preferencesFormSchema = zGoalPreferences
  .pick({ minutesPerDay: true, mutedKinds: true })
  .extend({
    studyDays: zGoalPreferences.shape.studyDays.min(1, 'Pick at least one study day.'),
    profile: zCertificationProfile,
  });

export type PreferencesFormValues = z.input<typeof preferencesFormSchema>;
