import type {
  Goal,
  GoalAction,
  GoalList,
  GoalPreferences,
  Recommendation,
  RecommendationSet,
} from '@/services/api/generated';

// Every date is relative to `TEST_TIME`: Wednesday, January 20.
export const GOAL_ID = '33333333-3333-4333-8333-333333333333';

export function buildGoalAction(overrides: Partial<GoalAction> = {}): GoalAction {
  return {
    type: 'start_drill',
    label: 'Start drill',
    area: 'A',
    checklistItemId: null,
    logCategory: null,
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: GOAL_ID,
    source: 'ai',
    kind: 'practice_subtopic',
    area: 'A',
    subtopic: 'AM.II.F',
    text: 'Answer 20 hydraulics questions',
    status: 'open',
    pace: 'on_track',
    startsOn: '2027-01-18',
    dueDate: '2027-01-23',
    unit: 'question',
    targetValue: 20,
    progressValue: 11,
    action: buildGoalAction(),
    reminder: null,
    createdAt: '2027-01-18T18:00:00Z',
    closedAt: null,
    dismissReason: null,
    closeReason: null,
    closeMessage: null,
    ...overrides,
  };
}

export function buildOwnGoal(overrides: Partial<Goal> = {}): Goal {
  return buildGoal({
    source: 'user',
    kind: null,
    area: null,
    subtopic: null,
    text: 'Call the testing center',
    pace: null,
    startsOn: null,
    unit: 'task',
    targetValue: 1,
    progressValue: 0,
    action: null,
    ...overrides,
  });
}

export function buildClosedGoal(overrides: Partial<Goal> = {}): Goal {
  return buildGoal({
    status: 'done',
    pace: null,
    action: null,
    closedAt: '2027-01-19T18:00:00Z',
    ...overrides,
  });
}

export function buildGoalList(items: Goal[], overrides: Partial<GoalList> = {}): GoalList {
  return {
    items,
    nextCursor: null,
    today: '2027-01-20',
    openCount: items.length,
    doneCount: 0,
    dismissedCount: 0,
    ...overrides,
  };
}

export function buildGoalPreferences(overrides: Partial<GoalPreferences> = {}): GoalPreferences {
  return {
    studyDays: [1, 3],
    minutesPerDay: 20,
    mutedKinds: [],
    wasPrompted: true,
    kinds: [{ kind: 'practice_subtopic', label: 'Subject drills' }],
    ...overrides,
  };
}

export const GOAL_SIZES = [1, 2].map((sessionCount) => ({
  targetValue: 10 * sessionCount,
  label: `${10 * sessionCount} questions`,
  text: `Answer ${10 * sessionCount} hydraulics questions`,
  sessionCount,
  minutes: 15 * sessionCount,
  expectedGain: 0.8 * sessionCount,
  earliestDueDate: sessionCount === 1 ? '2027-01-20' : '2027-01-23',
  latestDueDate: '2027-01-24',
}));

export const FORECAST_PROJECTION = [20, 21, 22, 23, 24].map((dayOfMonth) => ({
  day: `2027-01-${dayOfMonth}`,
  scoreWithoutGoal: 70,
  scoreWithGoal: 70.8,
}));

export function buildRecommendation(overrides: Partial<Recommendation> = {}): Recommendation {
  return {
    id: GOAL_ID,
    status: 'pending',
    kind: 'practice_subtopic',
    area: 'A',
    subtopic: 'AM.II.F',
    headline: 'Biggest gain',
    title: 'Hydraulic & pneumatic systems',
    text: 'Answer 10 hydraulics questions by Friday',
    reason: 'You got 4 of your last 11 right.',
    startsOn: '2027-01-20',
    dueDate: '2027-01-22',
    targetValue: 10,
    unit: 'question',
    sessionCount: 1,
    minutes: 15,
    expectedGain: 0.8,
    evidence: [{ topic: 'results', label: 'Recent answers right', value: '4 of 11' }],
    sizes: GOAL_SIZES,
    chart: {
      area: 'A',
      history: [{ day: '2027-01-20', score: 70 }],
      projection: FORECAST_PROJECTION,
    },
    dismissReasons: ['deferred', 'too_large'],
    ...overrides,
  };
}

export function buildRecommendationSet(
  overrides: Partial<RecommendationSet> = {},
): RecommendationSet {
  return {
    summary: 'Airframe is 23 days out and borderline.',
    recommendations: [buildRecommendation()],
    generatedAt: '2027-01-20T18:00:00Z',
    isOutdated: false,
    isNoteAvailable: false,
    isModelWorded: false,
    ...overrides,
  };
}
