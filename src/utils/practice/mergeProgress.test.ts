import {
  buildAnswer,
  buildLocalSession,
  buildProgress,
  buildServerSession,
  buildSessionQuota,
  SESSION_ID,
  TEST_TIME,
} from '@/testing/practice';

import { mergeProgress } from './mergeProgress';

function mergeSessions(progressOverrides, sessionOverrides, today = '2027-01-20') {
  const sessions = sessionOverrides.map(buildLocalSession);
  return mergeProgress(buildProgress(progressOverrides), sessions, {
    today,
    timezone: 'America/Chicago',
  });
}

function listOnServer(answerCount, status = 'active') {
  return { recentSessions: [{ id: SESSION_ID, status, answerCount }] };
}

describe('mastery', () => {
  const answers = [buildAnswer('AM.I.A-1'), buildAnswer('AM.I.B-1')];

  test('an unsent right answer turns a subtopic at 0.5 amber', () => {
    const { mastery } = mergeSessions({}, [{ answers }]);

    expect(mastery[0]).toMatchObject({ score: 0.65, band: 'amber', attempts: 1 });
  });

  test('readiness counts only the target areas', () => {
    const progress = mergeSessions({ targetAreas: ['G'] }, [{ answers }]);

    expect(progress).toMatchObject({ readiness: 65, isMeasured: true });
  });

  test('an answer that the server includes is not applied again', () => {
    const { mastery } = mergeSessions(listOnServer(1), [{ answers }]);

    expect(mastery.map(({ attempts }) => attempts)).toEqual([0, 1, 0, 0]);
  });

  test('answers of different sessions apply in time order', () => {
    const laterHit = { answers: [buildAnswer('AM.I.A-1', true, '2027-01-20T18:05:00Z')] };
    const earlierMiss = { id: 'other', answers: [buildAnswer('AM.I.A-2', false)] };

    expect(mergeSessions({}, [laterHit, earlierMiss]).mastery[0].score).toBe(0.545);
  });
});

describe('session quota', () => {
  test('an offline start uses a session', () => {
    expect(mergeSessions({}, [{}]).sessionQuota.remainingCount).toBe(2);
  });

  test('a start that the server counted is not counted again', () => {
    const serverState = { ...listOnServer(0), sessionQuota: buildSessionQuota(1) };

    expect(mergeSessions(serverState, [{}]).sessionQuota.remainingCount).toBe(2);
  });

  test.each(['refresher', 'diagnostic'])('a %s uses no session', (kind) => {
    expect(mergeSessions({}, [{ kind }]).sessionQuota.remainingCount).toBe(3);
  });

  test('it stays used across New Year within one ISO week', () => {
    const sessionQuota = buildSessionQuota(3, '2027-01-04T06:00:00Z');

    const progress = mergeSessions({ today: '2026-12-31', sessionQuota }, [], '2027-01-01');

    expect(progress.sessionQuota).toEqual(sessionQuota);
  });

  test('after an offline reset, only the starts of the new week count', () => {
    const sundayNight = { startedAt: '2027-01-25T05:30:00Z' };
    const mondayMorning = { id: 'other', startedAt: '2027-01-25T06:30:00Z' };

    const progress = mergeSessions(
      { sessionQuota: buildSessionQuota(2) },
      [sundayNight, mondayMorning],
      '2027-01-25',
    );

    expect(progress.sessionQuota.remainingCount).toBe(2);
  });

  test('the next offline reset is local midnight after a daylight saving change', () => {
    const { sessionQuota } = mergeSessions({}, [], '2027-11-07');

    expect(sessionQuota.resetAt).toBe('2027-11-08T06:00:00.000Z');
  });
});

describe('weekly pace', () => {
  const weeklyPace = { weekKey: '2027-W03', completedCount: 1, goal: 3 };

  test('an unsent completion counts', () => {
    const progress = mergeSessions({ weeklyPace }, [{ completedAt: TEST_TIME }]);

    expect(progress.weeklyPace.completedCount).toBe(2);
  });

  test('a completion that the server counted is not counted again', () => {
    const serverState = { ...listOnServer(2, 'completed'), weeklyPace };

    expect(mergeSessions(serverState, [{ completedAt: TEST_TIME }]).weeklyPace).toEqual(weeklyPace);
  });

  test('a new week starts from zero', () => {
    expect(mergeSessions({ weeklyPace }, [], '2027-01-25').weeklyPace.completedCount).toBe(0);
  });
});

describe('open sessions', () => {
  function listOpenIds(serverKind, localSession) {
    const openSessions = [buildServerSession({ kind: serverKind })];
    return mergeSessions({ openSessions }, [localSession]).openSessions.map(({ id }) => id);
  }

  test('an offline start abandons the open practice session', () => {
    expect(listOpenIds('practice', { id: 'new', startedAt: TEST_TIME })).toEqual(['new']);
  });

  test('an open diagnostic survives a practice session', () => {
    expect(listOpenIds('diagnostic', { id: 'new', startedAt: TEST_TIME })).toEqual([
      'new',
      SESSION_ID,
    ]);
  });

  test('a session completed on the phone is closed', () => {
    expect(listOpenIds('practice', { completedAt: TEST_TIME })).toEqual([]);
  });

  test('a session abandoned on another device is closed', () => {
    expect(mergeSessions(listOnServer(0, 'abandoned'), [{}]).openSessions).toEqual([]);
  });
});

test('the exam countdown advances without a sync', () => {
  const countdowns = [{ area: 'G', date: '2027-01-30', daysLeft: 10 }];

  expect(mergeSessions({ countdowns }, [], '2027-01-23').countdowns[0].daysLeft).toBe(7);
});

test('a refresher started offline removes the offer', () => {
  const refresher = { awayDayCount: 8, questionCount: 5 };

  expect(mergeSessions({ refresher }, [{ kind: 'refresher' }]).refresher).toBeNull();
});
