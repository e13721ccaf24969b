import { onlineManager } from '@tanstack/react-query';

import { client } from '@/services/api/generated/client.gen';
import { restoreLogin, startLogin } from '@/services/authSession';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { createTestServices } from '@/testing/testServices';
import { buildAccount, buildAuthentication, signInTestUser } from '@/testing/testUser';

import { discardEntityWrites, enqueueWrite, flushWriteQueue, startWriteQueue } from './writeQueue';

const noteHandler = {
  kind: 'note',
  send: async (text) => void (await client.post({ url: '/notes', body: { text } })),
  describe: () => ({ title: 'Note' }),
};

let savedTexts;
let failuresByText;
let stopWriteQueue;

function getQueuedTexts() {
  return useWriteQueueStore.getState().writes.map((write) => write.payload);
}

async function enqueueNote(entityId, text) {
  enqueueWrite(noteHandler, entityId, text);
  await flushWriteQueue();
}

async function enqueueNoteWithRevokedLogin(text) {
  failuresByText = { [text]: buildErrorResponse(401, 'unauthorized') };
  await enqueueNote('a', text);
  failuresByText = {};
}

beforeEach(async () => {
  savedTexts = [];
  failuresByText = {};
  await signInTestUser();
  installFakeApi({
    'POST /notes': ({ body }) => failuresByText[body.text] ?? { body: savedTexts.push(body.text) },
    'POST /auth/refresh': () => buildErrorResponse(401, 'invalid_refresh_token'),
  });
  stopWriteQueue = startWriteQueue([noteHandler]);
});

afterEach(() => stopWriteQueue());

test('offline writes are sent in order on reconnect', async () => {
  onlineManager.setOnline(false);
  await enqueueNote('a', 'first');
  await enqueueNote('b', 'second');

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(savedTexts).toEqual(['first', 'second']);
});

test('unsent writes survive a restart', async () => {
  onlineManager.setOnline(false);
  await enqueueNote('a', 'first');

  await restoreLogin(createTestServices());

  expect(getQueuedTexts()).toEqual(['first']);
});

test.each([
  ['a network error', 'network_error'],
  ['a server error', buildErrorResponse(503, 'database_unavailable')],
  ['a captive portal page', { status: 403, body: '<html>' }],
])('a write is retried after %s', async (_, failure) => {
  failuresByText = { first: failure };
  await enqueueNote('a', 'first');
  failuresByText = {};

  await jest.advanceTimersByTimeAsync(10_000);

  expect(savedTexts).toEqual(['first']);
});

test('a rejected write blocks only later writes of its own entity', async () => {
  failuresByText = { invalid: buildErrorResponse(422, 'invalid_input') };

  await enqueueNote('a', 'invalid');
  await enqueueNote('a', 'dependent');
  await enqueueNote('b', 'independent');

  expect(getQueuedTexts()).toEqual(['invalid', 'dependent']);
});

test('discarding an entity removes its dependent writes', async () => {
  failuresByText = { invalid: buildErrorResponse(422, 'invalid_input') };
  await enqueueNote('a', 'invalid');
  await enqueueNote('a', 'dependent');

  discardEntityWrites('a');

  expect(getQueuedTexts()).toEqual([]);
});

test('a write over the quota is sent only after the reset time', async () => {
  const resetAt = new Date(Date.now() + 60_000).toISOString();
  failuresByText = { first: buildErrorResponse(402, 'session_limit_reached', resetAt) };
  await enqueueNote('a', 'first');
  failuresByText = {};

  await jest.advanceTimersByTimeAsync(50_000);
  expect(savedTexts).toEqual([]);

  await jest.advanceTimersByTimeAsync(20_000);
  expect(savedTexts).toEqual(['first']);
});

test('writes kept by a forced sign-out are sent when that user signs in again', async () => {
  await enqueueNoteWithRevokedLogin('first');

  await startLogin(buildAuthentication());
  await flushWriteQueue();

  expect(savedTexts).toEqual(['first']);
});

test('writes kept by a forced sign-out are not sent as another user', async () => {
  await enqueueNoteWithRevokedLogin('first');

  await startLogin(buildAuthentication(buildAccount({ id: 'another-user' })));
  await flushWriteQueue();

  expect(savedTexts).toEqual([]);
});
