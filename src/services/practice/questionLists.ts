import { queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  listMissedQuestions,
  listSavedQuestions,
  reportQuestion,
  saveQuestion,
  unsaveQuestion,
  type QuestionReportRequest,
  type SavedQuestion,
} from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import type { WriteHandler } from '@/services/writeQueue/writeHandler';
import { enqueueWrite } from '@/services/writeQueue/writeQueue';

interface SavedChange {
  questionId: string;
  /** Null removes the question from the saved list. */
  savedAt: string | null;
}

export const missedQuestionsQuery = queryOptions({
  queryKey: ['practice', 'missedQuestions'],
  queryFn: async ({ signal }) => (await listMissedQuestions({ signal })).data.items,
});

export const savedQuestionsQuery = queryOptions({
  queryKey: ['savedQuestions'],
  queryFn: async ({ signal }) => (await listSavedQuestions({ signal })).data.items,
});

export const savedChangeHandler: WriteHandler<SavedChange> = {
  kind: 'question.save',
  async send(change) {
    const request = { path: { question_id: change.questionId } };
    await (change.savedAt ? saveQuestion(request) : unsaveQuestion(request));
    const { queryKey } = savedQuestionsQuery;
    queryClient.setQueryData(queryKey, (items = []) => applySavedChange(items, change));
    void queryClient.invalidateQueries({ queryKey });
  },
  describe: () => ({ title: 'A change to your saved questions' }),
};

export const reportHandler: WriteHandler<{ questionId: string; report: QuestionReportRequest }> = {
  kind: 'question.report',
  async send({ questionId, report }) {
    await reportQuestion({ path: { question_id: questionId }, body: report });
  },
  describe: ({ error }) => ({
    title: 'A report about a question',
    reason:
      error?.code === 'too_many_open_reports'
        ? 'Too many of your reports are still waiting for review.'
        : undefined,
  }),
};

export function applySavedChange(
  items: SavedQuestion[],
  { questionId, savedAt }: SavedChange,
): SavedQuestion[] {
  const otherItems = items.filter((item) => item.questionId !== questionId);
  return savedAt ? [{ questionId, savedAt }, ...otherItems] : otherItems;
}

export function setQuestionSaved(questionId: string, isSaved: boolean): void {
  const savedAt = isSaved ? new Date().toISOString() : null;
  enqueueWrite(savedChangeHandler, `saved:${questionId}`, { questionId, savedAt });
}

export function submitQuestionReport(
  questionId: string,
  fields: Omit<QuestionReportRequest, 'id'>,
): void {
  const report = { ...fields, id: randomUUID() };
  enqueueWrite(reportHandler, report.id, { questionId, report });
}
