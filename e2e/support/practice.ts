import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { clickButton } from './controls';
import { executeSql } from './database';
import type { TestUser } from './users';

function getStem(page: Page) {
  return page.getByRole('heading').and(page.getByTestId(/^question-/));
}

export async function getCurrentQuestion(page: Page) {
  const questionId = (await getStem(page).getAttribute('data-testid')).replace('question-', '');
  const [question] = await executeSql('SELECT * FROM questions WHERE id = $1', [questionId]);
  return question;
}

function getChosenIndex(question, isCorrect: boolean) {
  return isCorrect ? question.correct_index : (question.correct_index + 1) % 3;
}

/** Selects a choice without submitting it. Returns the question's row and `chosenIndex`. */
export async function selectChoice(page: Page, { isCorrect = true } = {}) {
  const question = await getCurrentQuestion(page);
  const chosenIndex = getChosenIndex(question, isCorrect);
  const escapedChoice = RegExp.escape(question.choices[chosenIndex]);
  await page.getByRole('radio', { name: new RegExp(`^[ABC]\\. ${escapedChoice}$`) }).click();
  return { question, chosenIndex };
}

export async function answerQuestion(page: Page, { isCorrect = true } = {}) {
  const selection = await selectChoice(page, { isCorrect });
  await clickButton(page, 'Submit');
  const verdict = isCorrect ? 'Correct' : 'Not quite';
  await expect(page.getByRole('heading', { name: verdict, exact: true })).toBeVisible();
  return selection;
}

/** After the last question it opens the summary. The keyboard avoids the double-tap delay. */
export async function goToNextQuestion(page: Page) {
  await page.getByRole('button', { name: /^(Next question|See summary)$/ }).press('Enter');
}

export async function answerQuestions(page: Page, count: number, { isCorrect = true } = {}) {
  for (let index = 0; index < count; index++) {
    await answerQuestion(page, { isCorrect });
    await goToNextQuestion(page);
  }
}

/** Answers the remaining questions, the first `missCount` wrong, and ends on the summary. */
export async function finishSession(page: Page, { missCount = 0 } = {}) {
  const progressBar = page.getByRole('progressbar', { name: /^Question \d+ of/ });
  const [questionNumber, questionCount] = (await progressBar.getAttribute('aria-label'))
    .match(/\d+/g)
    .map(Number);
  await answerQuestions(page, missCount, { isCorrect: false });
  await answerQuestions(page, questionCount - questionNumber + 1 - missCount);
  await expect(page.getByRole('heading', { name: 'Session complete' })).toBeVisible();
}

export async function expectPosition(page: Page, questionNumber: number, questionCount: number) {
  const name = `Question ${questionNumber} of ${questionCount}`;
  await expect(page.getByRole('progressbar', { name, exact: true })).toBeVisible();
}

/** Waits until storage holds everything that an offline restart needs. */
export async function waitForOfflineData(page: Page, user: TestUser) {
  await page.waitForFunction((prefix) => {
    const queries = localStorage[`${prefix}queries`] ?? '';
    const hasQueries = queries.includes('weakAreaSessions') && queries.includes('sessionQuota');
    return hasQueries && localStorage[`${prefix}bank:index`];
  }, `user:${user.id}:`);
}

/** Starts a session of exactly `questionIds`, as another device would have offline. */
export function startSessionByApi(user: TestUser, questionIds: string[]) {
  const request = { id: randomUUID(), kind: 'practice', startedAt: new Date(), questionIds };
  return user.callApi('POST', '/sessions', request);
}

export async function submitAnswersByApi(user, sessionId, questionIds, { isCorrect = true } = {}) {
  const questions = await executeSql('SELECT * FROM questions WHERE id = ANY($1)', [questionIds]);
  const answers = questions.map((question) => ({
    questionId: question.id,
    chosenIndex: getChosenIndex(question, isCorrect),
    at: new Date(),
  }));
  await user.callApi('POST', `/sessions/${sessionId}/answers`, { answers });
}

/** `options` is a body of `POST /sessions`. Returns the session. */
export async function completeSessionByApi(user: TestUser, { isCorrect = true, ...options } = {}) {
  const request = { id: randomUUID(), kind: 'practice', ...options };
  const session = await user.callApi('POST', '/sessions', request);
  await submitAnswersByApi(user, session.id, session.questionIds, { isCorrect });
  return session;
}

/** Returns the number of answers that the server has applied to the user's mastery. */
export async function countServerAttempts(user: TestUser) {
  const { mastery } = await user.callApi('GET', '/progress');
  return mastery.reduce((total, { attempts }) => total + attempts, 0);
}
