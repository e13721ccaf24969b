import { queryOptions } from '@tanstack/react-query';

import { getCredentials } from '@/services/api/credentials';
import { getBankChanges, type BankChanges } from '@/services/api/generated';
import { queryClient } from '@/services/queryClient';
import { getUserStorage, type UserStorage } from '@/services/userStorage';
import type { CachedQuestion, QuestionBank } from '@/types/practice';

import { loadStoredBank, saveBank } from './bankStorage';

const EMPTY_BANK: QuestionBank = { cursor: '', subtopics: [], tests: [], questions: new Map() };

/** Reads the stored bank, and downloads it only when none is stored. */
export const questionBankQuery = queryOptions({
  queryKey: ['questionBank'],
  queryFn: async ({ signal }) =>
    (await loadStoredBank(getStorage())) ?? downloadChanges(EMPTY_BANK, signal),
  staleTime: 'static',
  networkMode: 'always',
  structuralSharing: false,
  meta: { persist: false },
});

/** Applies the editor's changes and removals to `questionBankQuery`. Its data is the cursor. */
export const bankSyncQuery = queryOptions({
  queryKey: ['questionBankSync'],
  async queryFn({ signal }) {
    const bank = await downloadChanges(await loadQuestionBank(), signal);
    queryClient.setQueryData(questionBankQuery.queryKey, bank);
    return bank.cursor;
  },
  // A retry would restart a failed `questionBankQuery`, and replace its error state on screen.
  retry: false,
  meta: { persist: false },
});

export function loadQuestionBank(): Promise<QuestionBank> {
  return queryClient.ensureQueryData(questionBankQuery);
}

/** Returns the bank, after a sync if it lacks any of `questionIds`. */
export async function loadBankWithQuestions(questionIds: string[]): Promise<QuestionBank> {
  const bank = await loadQuestionBank();
  if (questionIds.every((id) => bank.questions.has(id))) return bank;
  await queryClient.fetchQuery({ ...bankSyncQuery, staleTime: 0, networkMode: 'always' });
  return loadQuestionBank();
}

async function downloadChanges(bank: QuestionBank, signal: AbortSignal): Promise<QuestionBank> {
  const storage = getStorage();
  const { data: changes } = await getBankChanges({ query: { since: bank.cursor }, signal });
  if (changes.cursor === bank.cursor) return bank;

  const questions = new Map(bank.questions);
  const changedSubtopics = new Set<string>();
  for (const question of listChangedQuestions(bank, changes)) {
    const previousSubtopic = questions.get(question.id)?.subtopic ?? question.subtopic;
    changedSubtopics.add(previousSubtopic).add(question.subtopic);
    questions.set(question.id, question);
  }
  const updatedBank = { ...bank, ...changes.outline, cursor: changes.cursor, questions };
  await saveBank(storage, updatedBank, changedSubtopics);
  return updatedBank;
}

/** Lists removals before updates. A full sync removes every question that it does not resend. */
function listChangedQuestions(bank: QuestionBank, changes: BankChanges): CachedQuestion[] {
  const removedQuestions = changes.isFullSync
    ? [...bank.questions.values()]
    : changes.removedIds.flatMap((id) => bank.questions.get(id) ?? []);
  return [
    ...removedQuestions.map((question) => ({ ...question, isPublished: false })),
    ...changes.questions.map((question) => ({ ...question, isPublished: true })),
  ];
}

function getStorage(): UserStorage {
  const credentials = getCredentials();
  if (!credentials) throw new Error('the question bank requires a signed-in user');
  return getUserStorage(credentials.userId);
}
