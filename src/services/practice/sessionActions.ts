// Each action enqueues its write before it changes the session, so a crash loses no answer.
import type { AnswerSubmission, BankQuestion } from '@/services/api/generated';
import { enqueueWrite } from '@/services/writeQueue/writeQueue';
import { getElapsedSeconds } from '@/store/examTimerStore';
import { findLocalSession, updateLocalSession } from '@/store/sessionStore';
import type { LocalAnswer, LocalSession, MergedProgress, QuestionBank } from '@/types/practice';
import { gradeAnswer } from '@/utils/practice/mastery';
import { computeAnswerEffect } from '@/utils/practice/mergeProgress';
import { toggleItem } from '@/utils/toggleItem';

import { answerHandler, completionHandler } from './sessionWrites';

export function findAnswer(session: LocalSession, questionId: string): LocalAnswer | undefined {
  return session.answers.find((answer) => answer.questionId === questionId);
}

export function saveDraft(sessionId: string, questionId: string, chosenIndex: number): void {
  updateLocalSession(sessionId, ({ drafts }) => ({
    drafts: { ...drafts, [questionId]: chosenIndex },
  }));
}

export function setCurrentIndex(sessionId: string, currentIndex: number): void {
  updateLocalSession(sessionId, () => ({ currentIndex }));
}

export function toggleFlag(sessionId: string, questionId: string): void {
  updateLocalSession(sessionId, ({ flaggedIds }) => ({
    flaggedIds: toggleItem(flaggedIds, questionId),
  }));
}

/** Grades and sends the draft. Returns null when there is none, or `question` has an answer. */
export function submitAnswer(
  sessionId: string,
  question: BankQuestion,
  progress: MergedProgress | undefined,
): LocalAnswer | null {
  const session = findLocalSession(sessionId);
  const chosenIndex = session?.drafts[question.id];
  if (!session || chosenIndex === undefined || findAnswer(session, question.id)) return null;

  const gradedAnswer = createAnswer(question, chosenIndex, new Date().toISOString());
  const effect = progress && computeAnswerEffect(progress, gradedAnswer);
  const answer = { ...gradedAnswer, effect };
  enqueueWrite(answerHandler, sessionId, { sessionId, answer: toSubmission(answer) });
  updateLocalSession(sessionId, ({ answers }) => ({ answers: [...answers, answer] }));
  completeSessionIfAnswered(sessionId);
  return answer;
}

export function completeSessionIfAnswered(sessionId: string): void {
  const session = findLocalSession(sessionId);
  if (!session || session.completedAt) return;
  if (!session.questionIds.every((questionId) => findAnswer(session, questionId))) return;

  enqueueWrite(completionHandler, sessionId, { sessionId, answers: [], elapsedSeconds: null });
  updateLocalSession(sessionId, () => ({ completedAt: new Date().toISOString(), drafts: {} }));
}

/** Grades the drafts and sends them as one batch. Blanks are left out. */
export function submitExam(sessionId: string, bank: QuestionBank): void {
  const session = findLocalSession(sessionId);
  if (!session || session.completedAt) return;

  const completedAt = new Date().toISOString();
  const elapsedSeconds = getElapsedSeconds(sessionId);
  const answers = session.questionIds.flatMap((questionId) => {
    const question = bank.questions.get(questionId);
    const chosenIndex = session.drafts[questionId];
    if (!question || chosenIndex === undefined) return [];
    return createAnswer(question, chosenIndex, completedAt);
  });
  enqueueWrite(completionHandler, sessionId, {
    sessionId,
    answers: answers.map(toSubmission),
    elapsedSeconds,
  });
  updateLocalSession(sessionId, () => ({ answers, completedAt, elapsedSeconds }));
}

function createAnswer(question: BankQuestion, chosenIndex: number, at: string): LocalAnswer {
  const correct = gradeAnswer(chosenIndex, question.correctIndex);
  return { questionId: question.id, subtopic: question.subtopic, chosenIndex, correct, at };
}

function toSubmission({ questionId, chosenIndex, at }: LocalAnswer): AnswerSubmission {
  return { questionId, chosenIndex, at };
}
