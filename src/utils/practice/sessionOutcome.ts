import type { MasteryChange, QuestionResult, SessionSummary } from '@/services/api/generated';
import type { LocalSession, QuestionBank } from '@/types/practice';

/** The part of the server's summary that the phone can also compute. */
export type SessionOutcome = Pick<
  SessionSummary,
  'kind' | 'area' | 'completedAt' | 'elapsedSeconds' | 'results' | 'masteryChanges'
> &
  Partial<Pick<SessionSummary, 'readinessBefore' | 'readinessAfter'>>;

export interface Score {
  correctCount: number;
  questionCount: number;
  /** From 0 to 1. */
  ratio: number;
}

/** Returns undefined until `session` is completed. */
export function buildOutcome(
  session: LocalSession,
  bank: QuestionBank,
): SessionOutcome | undefined {
  const { kind, area, completedAt, elapsedSeconds, answers } = session;
  if (!completedAt) return undefined;

  const questions = session.questionIds.flatMap((id) => bank.questions.get(id) ?? []);
  const effects = answers.flatMap(({ effect }) => effect ?? []);
  return {
    kind,
    area,
    completedAt,
    elapsedSeconds,
    results: questions.map((question) => {
      const answer = answers.find(({ questionId }) => questionId === question.id);
      return {
        questionId: question.id,
        area: question.area,
        subtopic: question.subtopic,
        chosenIndex: answer?.chosenIndex ?? null,
        correct: answer?.correct ?? false,
      };
    }),
    masteryChanges: listMasteryChanges(session),
    readinessBefore: effects[0]?.readinessBefore,
    readinessAfter: effects.at(-1)?.readinessAfter,
  };
}

export function computeScore(results: QuestionResult[]): Score {
  const correctCount = results.filter(({ correct }) => correct).length;
  const questionCount = results.length;
  return { correctCount, questionCount, ratio: correctCount / Math.max(questionCount, 1) };
}

/** In the server's order: largest change first, then by subtopic code. */
function listMasteryChanges({ answers }: LocalSession): MasteryChange[] {
  const changes = new Map<string, MasteryChange>();
  for (const { subtopic, effect } of answers) {
    if (!subtopic || !effect) continue;
    const scoreBefore = changes.get(subtopic)?.scoreBefore ?? effect.scoreBefore;
    changes.set(subtopic, { subtopic, scoreBefore, scoreAfter: effect.scoreAfter });
  }
  const getSize = (change: MasteryChange) => Math.abs(change.scoreAfter - change.scoreBefore);
  return [...changes.values()].sort(
    (first, second) =>
      getSize(second) - getSize(first) || (first.subtopic < second.subtopic ? -1 : 1),
  );
}
