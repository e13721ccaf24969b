import { flushWriteQueue, startWriteQueue } from '@/services/writeQueue/writeQueue';
import { useWriteQueueStore } from '@/store/writeQueueStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { buildLogEntry, buildLogResponse } from '@/testing/logFixtures';
import { signInTestUser } from '@/testing/testUser';

import { addEntry, deleteEntry, editEntry, logWriteHandler } from './logWrites';

const entry = buildLogEntry();
const syncRoute = { 'GET /log': () => buildLogResponse([]) };
let stopWriteQueue: () => void;

beforeEach(async () => {
  await signInTestUser();
  stopWriteQueue = startWriteQueue([logWriteHandler]);
});

afterEach(() => stopWriteQueue());

test('an edit is later than the version it replaces, even with a slow clock', async () => {
  const requests = installFakeApi({});

  editEntry({ ...entry, updatedAt: '2999-01-01T00:00:00Z' }, entry);
  await flushWriteQueue();

  expect(requests[0]?.body).toMatchObject({ updatedAt: '2999-01-01T00:00:00.001Z' });
});

test('a retried create of an entry deleted on another device is dropped', async () => {
  installFakeApi({ ...syncRoute, 'POST /log': () => buildErrorResponse(409, 'log_entry_deleted') });

  addEntry(entry);
  await flushWriteQueue();

  expect(useWriteQueueStore.getState().writes).toEqual([]);
});

describe('after an edit is rejected because another device deleted the entry', () => {
  const createRoute = jest.fn(() => ({ status: 201, body: entry }));

  beforeEach(async () => {
    installFakeApi({
      ...syncRoute,
      'POST /log': createRoute,
      [`PUT /log/${entry.id}`]: () => buildErrorResponse(404, 'not_found'),
      [`DELETE /log/${entry.id}`]: () => buildErrorResponse(404, 'not_found'),
    });
    editEntry(entry, entry);
    await flushWriteQueue();
  });

  test('saving it again creates an entry with a new id', async () => {
    editEntry(entry, entry);
    await flushWriteQueue();

    expect(createRoute).toHaveBeenCalledWith(
      expect.objectContaining({ body: expect.not.objectContaining({ id: entry.id }) }),
    );
  });

  test('deleting it empties the queue', async () => {
    deleteEntry(entry);
    await flushWriteQueue();

    expect(useWriteQueueStore.getState().writes).toEqual([]);
  });
});
