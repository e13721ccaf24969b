import type { Page } from '@playwright/test';

import { completeSessionByApi } from './practice';
import { createUser, type TestUser } from './users';

/** Creates a user with one session of wrong answers, who has skipped the first-use form. */
export async function createLearner() {
  const user = await createUser();
  await completeSessionByApi(user, { isCorrect: false });
  await user.callApi('PATCH', '/goals/preferences', {});
  return user;
}

/** Accepts the user's first recommendation of `kind`. Returns the goal. */
export async function acceptGoalByApi(user: TestUser, kind: string) {
  const { recommendations } = await user.callApi('POST', '/goals/recommend', {});
  const { id } = recommendations.find((recommendation) => recommendation.kind === kind);
  return user.callApi('POST', `/goals/recommendations/${id}/accept`, {});
}

/** Mutes every other kind, so that a card of `kind` shows whatever its rank. */
export async function muteOtherKinds(user: TestUser, kind: string) {
  const { kinds } = await user.callApi('GET', '/goals/preferences');
  const mutedKinds = kinds.map((option) => option.kind).filter((other) => other !== kind);
  await user.callApi('PATCH', '/goals/preferences', { mutedKinds });
}

export function getDrillRecommendations(page: Page) {
  return page.getByTestId('recommendation-practice_subtopic');
}

export function listGoalReminders(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage['dev.reminders.goals'] ?? '[]'));
}
