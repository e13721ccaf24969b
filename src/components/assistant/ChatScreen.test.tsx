import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { openBrowserAsync } from 'expo-web-browser';

import { subscribeToRemoteReplies } from '@/services/assistant/remoteReplies';
import { subscribeToLiveUpdate } from '@/services/liveUpdates';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { mockReplyStream } from '@/testing/fakeReplyStream';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';
import { fillField, pressButton } from '@/testing/userActions';

import { ChatScreen } from './ChatScreen';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('@/services/liveUpdates', () => ({ subscribeToLiveUpdate: jest.fn() }));

const TIMESTAMP = '2027-01-09T12:00:00Z';
const conversationId = crypto.randomUUID();
const CONVERSATION = {
  id: conversationId,
  projectId: crypto.randomUUID(),
  title: 'Experience',
  updatedAt: TIMESTAMP,
};
const SOURCE = {
  title: '14 CFR Part 65',
  section: '§ 65.77',
  url: 'https://example.com/65.77',
  lastReviewedAt: '2027-01-09',
};

async function sendQuestion() {
  const stream = mockReplyStream();
  await renderScreen(ChatScreen);
  await fillField('Message', 'How long?');
  await pressButton('Send');
  await act(async () => stream.sendEvent({ type: 'token', text: 'You need', index: 0 }));
  await screen.findByText('You need');
  return stream;
}

function buildStreamingMessages(promptId) {
  const fields = { conversationId, sources: [], followUps: [], createdAt: TIMESTAMP };
  return [
    { ...fields, id: promptId, promptId: null, role: 'user', status: 'done', text: 'How long?' },
    {
      ...fields,
      id: crypto.randomUUID(),
      promptId,
      role: 'assistant',
      status: 'streaming',
      text: '',
    },
  ];
}

beforeEach(async () => {
  fetch.mockReset();
  await signInTestUser();
  installFakeApi({ 'POST /conversations': () => ({ status: 201, body: CONVERSATION }) });
});

test('blocks a second message while a reply streams', async () => {
  await sendQuestion();

  await fillField('Message', 'And for both?');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('opens a source chip in the browser', async () => {
  const stream = await sendQuestion();
  await act(async () => stream.sendEvent({ type: 'sources', sources: [SOURCE] }));

  await userEvent.press(await screen.findByRole('link', { name: /Last reviewed Jan 9, 2027/ }));

  expect(openBrowserAsync).toHaveBeenCalledWith(SOURCE.url);
});

test('keeps the partial text after a timeout', async () => {
  await sendQuestion();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByText('You need')).toBeOnTheScreen();
});

test('retries with the same message id', async () => {
  const stream = await sendQuestion();
  await act(async () => stream.sendEvent({ type: 'failed' }));
  mockReplyStream();

  await pressButton('Retry');

  const [firstId, secondId] = fetch.mock.calls.map(([, { body }]) => JSON.parse(body).id);
  expect(secondId).toBe(firstId);
});

test('sends a question to explain once the phone is back online', async () => {
  const question = { questionId: 'am-i-a-001', chosenIndex: 2 };
  mockReplyStream();
  onlineManager.setOnline(false);
  await renderScreen(ChatScreen, { params: { question } });
  expect(screen.getByText('Your question is waiting')).toBeOnTheScreen();

  await act(async () => onlineManager.setOnline(true));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(fetch.mock.calls.map(([, { body }]) => JSON.parse(body))).toMatchObject([question]);
});

test('shows the tokens of a reply to another device', async () => {
  const promptId = crypto.randomUUID();
  installFakeApi({
    [`GET /conversations/${conversationId}/messages`]: () => ({
      body: { items: buildStreamingMessages(promptId), nextCursor: null },
    }),
  });
  subscribeToRemoteReplies();
  const [, onToken] = subscribeToLiveUpdate.mock.calls.find(([event]) => event === 'token');
  await renderScreen(ChatScreen, { params: { conversationId } });

  await act(() => onToken({ type: 'token', conversationId, promptId, text: 'Thirty', index: 0 }));

  expect(await screen.findByText('Thirty')).toBeOnTheScreen();
});

test('says that a conversation was deleted on another device', async () => {
  installFakeApi({
    [`GET /conversations/${conversationId}`]: () => buildErrorResponse(404, 'not_found'),
  });

  await renderScreen(ChatScreen, { params: { conversationId } });

  expect(await screen.findByText('This conversation was deleted')).toBeOnTheScreen();
});

test('says that the project of a new conversation was deleted', async () => {
  installFakeApi({ 'POST /conversations': () => buildErrorResponse(404, 'not_found') });
  await renderScreen(ChatScreen, { params: { projectId: CONVERSATION.projectId } });

  await pressButton('Explain my last miss');

  expect(await screen.findByRole('alert')).toHaveTextContent(/project was deleted/);
});
