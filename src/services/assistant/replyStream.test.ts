import { fetch } from 'expo/fetch';

import { installFakeApi } from '@/testing/fakeApi';
import { mockReplyStream } from '@/testing/fakeReplyStream';
import { buildAccount, buildAuthentication, signInTestUser } from '@/testing/testUser';

import { streamReply } from './replyStream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const REQUEST = { id: crypto.randomUUID(), conversationId: crypto.randomUUID(), text: 'Why?' };
const TOKEN = { type: 'token', text: '§ 65.77', index: 0 };
const DONE = { type: 'done', followUps: [] };

async function startStream() {
  const stream = mockReplyStream();
  const onEvent = jest.fn();
  const result = streamReply(REQUEST, onEvent);
  await jest.advanceTimersByTimeAsync(0);
  return { stream, onEvent, result };
}

beforeEach(() => signInTestUser());

test('decodes events that are split across chunks', async () => {
  const { stream, onEvent, result } = await startStream();

  stream.sendEvent(TOKEN);
  stream.sendEvent(DONE);

  expect(await result).toBeNull();
  expect(onEvent.mock.calls).toMatchObject([[TOKEN], [DONE]]);
});

test('fails when the stream ends without a done event', async () => {
  const { stream, result } = await startStream();

  stream.sendEvent(TOKEN);
  stream.close();

  expect(await result).toMatchObject({ code: 'network_error' });
});

test('times out after 15 seconds without data', async () => {
  const { result } = await startStream();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('does not time out while tokens keep arriving', async () => {
  const { stream, result } = await startStream();

  for (const event of [TOKEN, TOKEN, DONE]) {
    await jest.advanceTimersByTimeAsync(14_000);
    stream.sendEvent(event);
  }

  expect(await result).toBeNull();
});

test('renews an expired access token and sends the message again', async () => {
  installFakeApi({
    'POST /auth/refresh': () => ({ body: buildAuthentication(buildAccount(), 1) }),
  });
  fetch.mockResolvedValueOnce({ ok: false, status: 401 });
  const { stream, result } = await startStream();

  stream.sendEvent(DONE);

  expect(await result).toBeNull();
  expect(fetch.mock.lastCall[1].headers.Authorization).toBe('Bearer access-1');
});
