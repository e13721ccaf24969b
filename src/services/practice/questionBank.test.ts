import { queryClient } from '@/services/queryClient';
import { getUserStorage } from '@/services/userStorage';
import { installFakeApi } from '@/testing/fakeApi';
import { buildBankChanges, buildPracticeRoutes, buildQuestion } from '@/testing/practice';
import { buildAccount, signInTestUser } from '@/testing/testUser';

import { bankSyncQuery, loadQuestionBank } from './questionBank';

async function syncChanges(changes) {
  const defaults = { cursor: '2', isFullSync: false, questions: [] };
  installFakeApi({
    'GET /questions': () => ({ body: buildBankChanges({ ...defaults, ...changes }) }),
  });
  await queryClient.fetchQuery(bankSyncQuery);
}

function restartOffline() {
  queryClient.clear();
  installFakeApi({});
  return loadQuestionBank();
}

beforeEach(async () => {
  await signInTestUser();
  installFakeApi(buildPracticeRoutes());
  await loadQuestionBank();
});

test('the bank loads from storage after an offline restart', async () => {
  expect((await restartOffline()).questions.size).toBe(80);
});

test('an edit replaces only its question', async () => {
  await syncChanges({ questions: [buildQuestion('AM.I.A-1', { stem: 'Edited' })] });

  const { questions } = await restartOffline();
  expect(questions.get('AM.I.A-1').stem).toBe('Edited');
  expect(questions.get('AM.I.A-2').isPublished).toBe(true);
});

test('a question that moves to another subtopic leaves the old one', async () => {
  await syncChanges({ questions: [buildQuestion('AM.I.B-1', { subtopic: 'AM.I.A' })] });

  expect((await restartOffline()).questions.get('AM.I.B-1').subtopic).toBe('AM.I.A');
});

test('a removed question stays cached as unpublished', async () => {
  await syncChanges({ removedIds: ['AM.I.A-1', 'never-cached'] });

  expect((await restartOffline()).questions.get('AM.I.A-1').isPublished).toBe(false);
});

test('a full sync unpublishes the questions that it omits', async () => {
  await syncChanges({ isFullSync: true, questions: [buildQuestion('AM.I.A-1')] });

  const questions = [...(await restartOffline()).questions.values()];
  expect(questions.filter(({ isPublished }) => isPublished)).toMatchObject([{ id: 'AM.I.A-1' }]);
});

test('a damaged cache is downloaded again', async () => {
  await getUserStorage(buildAccount().id).setItem('bank:subtopic:AM.I.A', '[{"id":');
  queryClient.clear();

  expect((await loadQuestionBank()).questions.size).toBe(80);
});
