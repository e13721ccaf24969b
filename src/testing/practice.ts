import type { BankChanges, BankQuestion, Progress, SessionDetail } from '@/services/api/generated';
import { createLocalSession } from '@/store/sessionStore';
import type { LocalAnswer, LocalSession } from '@/types/practice';

/** A Wednesday, at noon in Chicago. `buildProgress` describes this moment. */
export const TEST_TIME = '2027-01-20T18:00:00.000Z';
export const SESSION_ID = '22222222-2222-4222-8222-222222222222';

const QUESTIONS_PER_SUBTOPIC = 20;

const SUBTOPICS = [
  { code: 'AM.I.A', area: 'G', title: 'Electricity' },
  { code: 'AM.I.B', area: 'G', title: 'Drawings' },
  { code: 'AM.II.E', area: 'A', title: 'Landing gear' },
  { code: 'AM.III.M', area: 'P', title: 'Propellers' },
] as const;

/** `id` is a subtopic code and a number, such as `AM.I.A-1`. The first choice is right. */
export function buildQuestion(id: string, overrides: Partial<BankQuestion> = {}): BankQuestion {
  const { code, area } = SUBTOPICS.find((subtopic) => id.startsWith(`${subtopic.code}-`));
  return {
    id,
    area,
    subtopic: code,
    acsCode: `${code}.K1`,
    stem: `Stem of ${id}`,
    choices: ['6 amperes', '4 amperes', '2 amperes'],
    correctIndex: 0,
    explanation: 'The branch currents add up.',
    choiceExplanations: [null, 'That is the current in R2.', 'That is the current in R1.'],
    difficulty: 1,
    referenceId: 'handbook',
    reference: {
      title: 'FAA-H-8083-30B',
      section: 'Parallel circuits',
      url: 'https://example.com/handbook',
      lastReviewedAt: '2027-01-01',
    },
    figureUrl: null,
    figureDescription: null,
    ...overrides,
  };
}

export function listQuestionIds(subtopic: string, count = QUESTIONS_PER_SUBTOPIC): string[] {
  return Array.from({ length: count }, (_, index) => `${subtopic}-${index + 1}`);
}

export function buildBankChanges(overrides: Partial<BankChanges> = {}): BankChanges {
  return {
    cursor: '1',
    isFullSync: true,
    questions: SUBTOPICS.flatMap(({ code }) => listQuestionIds(code)).map((id) =>
      buildQuestion(id),
    ),
    removedIds: [],
    outline: {
      subtopics: SUBTOPICS.map((item) => ({ ...item, shortTitle: item.title, testWeight: 0.5 })),
      tests: [{ area: 'G', questionCount: 60, durationMinutes: 120, passPercent: 70 }],
    },
    ...overrides,
  };
}

/** The progress of a new free user. */
export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    today: '2027-01-20',
    plan: 'free',
    targetAreas: ['G', 'A', 'P'],
    passedAreas: [],
    readiness: 50,
    isMeasured: false,
    mastery: SUBTOPICS.map(({ code, area, title }) => ({
      subtopic: code,
      area,
      title,
      shortTitle: title,
      score: 0.5,
      attempts: 0,
      band: 'red',
      lastAnsweredAt: null,
      questionCount: QUESTIONS_PER_SUBTOPIC,
    })),
    forecasts: [],
    countdowns: [],
    weeklyPace: { weekKey: '2027-W03', completedCount: 0, goal: 3 },
    sessionQuota: buildSessionQuota(0),
    diagnosticQuota: { limit: 1, usedCount: 0, remainingCount: 1, resetAt: '2027-02-01T06:00:00Z' },
    lastDiagnosticAt: null,
    openSessions: [],
    recentSessions: [],
    refresher: null,
    milestones: [],
    ...overrides,
  };
}

export function buildSessionQuota(usedCount: number, resetAt = '2027-01-25T06:00:00Z') {
  return { limit: 3, usedCount, remainingCount: 3 - usedCount, resetAt };
}

export function buildServerSession(overrides: Partial<SessionDetail> = {}): SessionDetail {
  return {
    id: SESSION_ID,
    kind: 'practice',
    status: 'active',
    area: null,
    subtopic: null,
    goalId: null,
    questionIds: listQuestionIds('AM.I.A', 2),
    isShortened: false,
    startedAt: '2027-01-20T17:00:00.000Z',
    weekKey: '2027-W03',
    monthKey: '2027-01',
    answerCount: 0,
    answers: [],
    summary: null,
    ...overrides,
  };
}

export function buildLocalSession(overrides: Partial<LocalSession> = {}): LocalSession {
  return { ...createLocalSession(buildServerSession()), ...overrides };
}

export function buildAnswer(questionId: string, correct = true, at = TEST_TIME): LocalAnswer {
  const { subtopic } = buildQuestion(questionId);
  return { questionId, subtopic, chosenIndex: correct ? 0 : 1, correct, at };
}

/** Routes for `installFakeApi` that serve the bank and `progress`, and start any session. */
export function buildPracticeRoutes(progress: Partial<Progress> = {}) {
  const emptyList = { body: { items: [], nextCursor: null } };
  return {
    'GET /questions': () => ({ body: buildBankChanges() }),
    'GET /progress': () => ({ body: buildProgress(progress) }),
    'GET /questions/missed': () => emptyList,
    'GET /questions/saved': () => emptyList,
    'GET /sessions/exams': () => emptyList,
    'POST /sessions': ({ body: { id, kind } }) => ({ body: buildServerSession({ id, kind }) }),
  };
}
