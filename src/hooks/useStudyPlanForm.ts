import type { FormikProps } from 'formik';

import { saveAccountChanges } from '@/services/accountService';
import { CERTIFICATION_ERROR_MESSAGES } from '@/utils/certification/checklistText';
import {
  createStudyPlanSchema,
  getStudyPlanValues,
  toAccountChanges,
  type StudyPlanValues,
} from '@/utils/studyPlanForm';

import { useAccount } from './useAccount';
import { useErrorHandler } from './useErrorHandler';
import { useToday } from './useToday';
import { useZodForm } from './useZodForm';

/** The form of target areas, exam dates and the weekly goal. A failed save keeps its values. */
export function useStudyPlanForm(onSaved: () => void): FormikProps<StudyPlanValues> {
  const account = useAccount();
  const today = useToday();
  const handleError = useErrorHandler(CERTIFICATION_ERROR_MESSAGES);

  return useZodForm({
    schema: createStudyPlanSchema(account, today),
    initialValues: getStudyPlanValues(account),
    onSubmit: (values) =>
      saveAccountChanges(toAccountChanges(values, account)).then(onSaved, handleError),
  });
}
