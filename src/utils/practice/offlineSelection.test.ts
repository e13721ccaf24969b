import {
  buildAnswer,
  buildBankChanges,
  buildLocalSession,
  buildProgress,
  listQuestionIds,
  TEST_TIME,
} from '@/testing/practice';

import { selectOfflineQuestions } from './offlineSelection';

const FIRST_PREPARED_IDS = listQuestionIds('AM.II.E', 15);
const SECOND_PREPARED_IDS = listQuestionIds('AM.III.M', 15);
const DRILL = { kind: 'drill', subtopic: 'AM.I.A' };

function selectQuestions(
  options,
  { plan = 'free', sessions = [], unpublishedId, ...prepared } = {},
) {
  const questions = buildBankChanges().questions.map((question) => [
    question.id,
    { ...question, isPublished: question.id !== unpublishedId },
  ]);
  return selectOfflineQuestions(options, {
    bank: { questions: new Map(questions) },
    progress: buildProgress({ plan }),
    prepared: {
      weakAreaSessions: [{ questionIds: FIRST_PREPARED_IDS }, { questionIds: SECOND_PREPARED_IDS }],
      refresher: null,
      recentCorrectAnswers: [],
      ...prepared,
    },
    preparedAt: 0,
    sessions,
    now: new Date(TEST_TIME),
  });
}

function countInSubtopic(ids, subtopic) {
  return ids.filter((id) => id.startsWith(`${subtopic}-`)).length;
}

test('a weak-area session is the first prepared one', () => {
  expect(selectQuestions({ kind: 'practice' })).toEqual(FIRST_PREPARED_IDS);
});

test('a second weak-area session is the next prepared one', () => {
  const sessions = [buildLocalSession({ questionIds: FIRST_PREPARED_IDS })];

  expect(selectQuestions({ kind: 'practice' }, { sessions })).toEqual(SECOND_PREPARED_IDS);
});

test('without prepared sessions, the bank supplies 15 distinct questions', () => {
  expect(new Set(selectQuestions({ kind: 'practice' }, { weakAreaSessions: [] })).size).toBe(15);
});

test('an unpublished question is replaced', () => {
  const ids = selectQuestions({ kind: 'practice' }, { unpublishedId: 'AM.II.E-1' });

  expect(ids).toHaveLength(15);
  expect(ids).not.toContain('AM.II.E-1');
});

test('a free drill has 10 questions of its subtopic and 5 others', () => {
  const ids = selectQuestions(DRILL);

  expect(ids).toHaveLength(15);
  expect(countInSubtopic(ids, 'AM.I.A')).toBe(10);
});

test('a premium drill stays in its subtopic', () => {
  expect(countInSubtopic(selectQuestions(DRILL, { plan: 'premium' }), 'AM.I.A')).toBe(15);
});

test('the seven-day rule covers synced and unsent answers', () => {
  const recentCorrectAnswers = listQuestionIds('AM.I.A', 18).map((questionId) => ({
    questionId,
    lastCorrectAt: TEST_TIME,
  }));
  const sessions = [buildLocalSession({ answers: [buildAnswer('AM.I.A-19')] })];

  const ids = selectQuestions(DRILL, { plan: 'premium', recentCorrectAnswers, sessions });

  expect(ids).toEqual(['AM.I.A-20']);
});

test('a chosen subtopic narrows only its own area', () => {
  const options = { kind: 'practice', areas: ['G', 'A'], subtopics: ['AM.I.B'], length: 10 };

  const ids = selectQuestions(options, { plan: 'premium' });

  expect([countInSubtopic(ids, 'AM.I.B'), countInSubtopic(ids, 'AM.II.E')]).toEqual([5, 5]);
});

test('a refresher is the prepared one', () => {
  const refresher = { questionIds: listQuestionIds('AM.I.B', 5) };

  expect(selectQuestions({ kind: 'refresher' }, { refresher })).toEqual(refresher.questionIds);
});
