import {
  getComposer,
  getLatestTurn,
  openNewChat,
  routeNextMessageToStub,
  sendMessage,
} from './support/assistant';
import { clickButton, getButton } from './support/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';
import { answerQuestion } from './support/practice';
import { createUser, openApp } from './support/users';

const EXPERIENCE_QUESTION = 'How much experience do I need for one rating?';

test('acceptance check 5: an answer streams, then shows a dated source', async ({ page }) => {
  await openNewChat(page, await createUser());
  const response = page.waitForResponse(`${API_URL}/assistant/messages`);

  await sendMessage(page, EXPERIENCE_QUESTION);

  expect((await response).headers()['content-type']).toContain('text/event-stream');
  await expect(getLatestTurn(page)).toContainText('18 months');
  await expect(page.getByRole('link', { name: /§ 65\.77/ })).toContainText(
    /Last reviewed \w{3} \d+, \d{4}/,
  );
  await expect(getLatestTurn(page)).toContainText('AI output may contain errors');
  await expect(page.getByText('19 messages left today · My questions')).toBeVisible();
});

test('acceptance check 6: offline, the composer is disabled under a banner', async ({ page }) => {
  await openApp(page, await createUser(), '/assistant');
  await expect(page.getByText('Create your first project')).toBeVisible();
  await disconnectNetwork(page);

  await clickButton(page, 'Ask a question');

  await expect(getComposer(page)).toBeDisabled();
  await expect(page.getByRole('status')).toContainText('You’re offline');
});

test('acceptance check 7: a fourth free project opens the upgrade prompt', async ({ page }) => {
  const user = await createUser();
  for (const name of ['General', 'Airframe', 'Powerplant']) {
    await user.callApi('POST', '/projects', { name });
  }
  await openApp(page, user, '/assistant');
  await expect(page.getByText('3 of 3')).toBeVisible();

  await clickButton(page, 'New project');

  await expect(page.getByText('Your plan holds 3 projects')).toBeVisible();
});

test('a project can be created, renamed and deleted', async ({ page }) => {
  await openApp(page, await createUser(), '/assistant');

  await clickButton(page, 'Create project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hydraulics');
  await clickButton(page, 'Create');
  await expect(getButton(page, 'New conversation')).toBeVisible();
  await clickButton(page, 'Options for Hydraulics');
  await clickButton(page, 'Rename project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Landing gear');
  await clickButton(page, 'Save');
  await clickButton(page, 'Options for Landing gear');
  await clickButton(page, 'Delete project');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Create your first project' })).toBeVisible();
});

test('a conversation resumes after a restart and understands a follow-up', async ({ page }) => {
  await openNewChat(page, await createUser());
  await sendMessage(page, EXPERIENCE_QUESTION);
  await expect(getButton(page, 'Drill me on this')).toBeVisible();

  await page.goto('/assistant');
  await page.getByRole('button', { name: /^My questions/ }).click();
  await page.getByRole('button', { name: EXPERIENCE_QUESTION }).click();
  await sendMessage(page, 'and for both ratings?');

  await expect(getLatestTurn(page)).toContainText('30 months');
  await expect(page.getByTestId('chat-turn')).toHaveCount(2);
});

test('deleting a conversation closes it despite a draft', async ({ page }) => {
  await openNewChat(page, await createUser());
  await sendMessage(page, EXPERIENCE_QUESTION);
  await getComposer(page).fill('and for');

  await clickButton(page, `Options for ${EXPERIENCE_QUESTION}`);
  await clickButton(page, 'Delete conversation');
  await clickButton(page, 'Delete');

  await expect(getButton(page, /^My questions/)).toContainText('No conversations yet');
});

test('a tapped drill choice is graded', async ({ page }) => {
  await openNewChat(page, await createUser());

  await clickButton(page, 'Drill me on my weak subjects');
  await clickButton(page, /^B /);

  await expect(getLatestTurn(page)).toContainText(/Correct\.|Not quite\./);
  await expect(getButton(page, 'Next question')).toBeVisible();
});

test('"Ask assistant why" explains the choice that the user made', async ({ page }) => {
  await openApp(page, await createUser(), '/practice');
  await clickButton(page, 'Start weak-area session');
  const { question, chosenIndex } = await answerQuestion(page, { isCorrect: false });

  await clickButton(page, 'Ask assistant why');

  await expect(getLatestTurn(page)).toContainText(question.choice_explanations[chosenIndex]);
});

test('a dropped stream keeps its partial text and can be retried', async ({ page }) => {
  await openNewChat(page, await createUser());
  await routeNextMessageToStub(page, 'drop');

  await sendMessage(page, EXPERIENCE_QUESTION);
  await expect(page.getByRole('alert')).toContainText('The connection dropped');
  await expect(getLatestTurn(page)).toContainText('Both ratings together take');
  await clickButton(page, 'Retry');

  await expect(getLatestTurn(page)).toContainText('18 months');
  await expect(page.getByTestId('chat-turn')).toHaveCount(1);
});

test('the daily limit shows its reset time and an upgrade option', async ({ page }) => {
  await openNewChat(page, await createUser());
  await expect(page.getByText('20 messages left today')).toBeVisible();
  await routeNextMessageToStub(page, 'limit');

  await sendMessage(page, EXPERIENCE_QUESTION);

  await expect(page.getByText(/Messages reset \w+ at \d+:\d\d/)).toBeVisible();
  await expect(getComposer(page)).toBeDisabled();
  await clickButton(page, 'Upgrade');
  await expect(page.getByText('That’s 20 of 20 today')).toBeVisible();
});

test('a message sent from another device appears in the open chat', async ({ page, request }) => {
  const user = await createUser();
  const conversation = await user.callApi('POST', '/conversations', {});
  // "40" is the Socket.IO packet that accepts the connection.
  const connection = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => /^40/.test(payload)));
  await openApp(page, user, '/assistant');
  await connection;
  await page.getByRole('button', { name: /^My questions/ }).click();
  await page.getByRole('button', { name: /New conversation.*Updated/ }).click();
  await expect(page.getByText('What do you want to know?')).toBeVisible();

  await request.post(`${API_URL}/assistant/messages`, {
    headers: { Authorization: `Bearer ${user.authentication.accessToken}` },
    data: { conversationId: conversation.id, text: EXPERIENCE_QUESTION },
  });

  await expect(getLatestTurn(page)).toContainText('18 months');
});
