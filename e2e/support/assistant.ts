import { expect, type Page } from '@playwright/test';

import { clickButton } from './controls';
import { API_URL, STUB_URL } from './environment';
import { openApp, type TestUser } from './users';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** The list is inverted, so the latest turn is first in the document. */
export function getLatestTurn(page: Page) {
  return page.getByTestId('chat-turn').first();
}

export async function openNewChat(page: Page, user: TestUser) {
  await openApp(page, user, '/assistant');
  await clickButton(page, 'Ask a question');
}

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await clickButton(page, 'Send');
  await expect(getLatestTurn(page)).toContainText(text);
}

/** Sends the next message to the stub server. `mode` is one of its `StubMode` values. */
export async function routeNextMessageToStub(page: Page, mode: 'limit' | 'drop') {
  await page.route(
    `${API_URL}/assistant/messages`,
    (route) => route.continue({ url: `${STUB_URL}/assistant/messages?mode=${mode}` }),
    { times: 1 },
  );
}
