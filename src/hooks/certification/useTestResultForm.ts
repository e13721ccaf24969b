import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import type { WrittenTestResult, WrittenTestStanding } from '@/services/api/generated';
import {
  addTestResult,
  createAcsCodeCheckQuery,
  saveTestResult,
} from '@/services/certificationService';
import { CERTIFICATION_ERROR_MESSAGES } from '@/utils/certification/checklistText';
import {
  buildNewResultValues,
  buildResultValues,
  createResultSchema,
  describeCodeProblems,
} from '@/utils/certification/resultForm';

interface TestResultFormOptions {
  test: WrittenTestStanding;
  /** The result to correct. Without it, the form records a new one. */
  result?: WrittenTestResult;
  isInitiallyPassed: boolean;
  onInvalidCodes: () => void;
  onSaved: (isPassed: boolean) => void;
}

export function useTestResultForm(options: TestResultFormOptions) {
  const { test, result, isInitiallyPassed, onInvalidCodes, onSaved } = options;
  const { area, passPercent } = test;
  const queryClient = useQueryClient();
  const today = useToday();
  const handleError = useErrorHandler(CERTIFICATION_ERROR_MESSAGES);
  const examDate = useAccount().examDates.find((exam) => exam.area === area)?.date ?? null;
  // One id for every attempt, so that a retry after a lost reply records one result.
  const [newResultId] = useState(randomUUID);
  const initialValues = result
    ? buildResultValues(result, examDate)
    : buildNewResultValues(isInitiallyPassed, examDate, today);
  const [checkedText, setCheckedText] = useState(initialValues.missedAcsCodes);

  const form = useZodForm({
    schema: createResultSchema(passPercent),
    initialValues,
    async onSubmit({ nextExamDate, ...values }) {
      const fields = { ...values, area, ...(!values.isPassed && { nextExamDate }) };
      try {
        setCheckedText(values.missedAcsCodes);
        const checkQuery = createAcsCodeCheckQuery(area, values.missedAcsCodes);
        if (describeCodeProblems(await queryClient.fetchQuery(checkQuery), area)) {
          onInvalidCodes();
          return;
        }
        await (result ? saveTestResult(result.id, fields) : addTestResult(newResultId, fields));
        onSaved(values.isPassed);
      } catch (error) {
        handleError(error);
      }
    },
  });

  const { data: codeCheck } = useQuery({
    ...createAcsCodeCheckQuery(area, checkedText),
    enabled: checkedText !== '',
  });

  return { form, codeCheck, checkCodes: () => setCheckedText(form.values.missedAcsCodes) };
}
