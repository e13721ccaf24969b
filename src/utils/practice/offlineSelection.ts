import type { OfflinePractice } from '@/services/api/generated';
import type { LocalSession, MergedProgress, QuestionBank, SessionOptions } from '@/types/practice';

import { isEligible, listWeakestFirst } from './mastery';
import { FREE_DRILL_FOCUS_COUNT, isExam, STANDARD_SESSION_LENGTH } from './sessionRules';

const REFRESHER_LENGTH = 5;

interface SelectionContext {
  bank: QuestionBank;
  progress: MergedProgress;
  prepared: OfflinePractice | undefined;
  /** The time of the sync that delivered `prepared`, in epoch milliseconds. */
  preparedAt: number;
  sessions: LocalSession[];
  now: Date;
}

/** Exams need the server, and so does a goal's drill that names no subtopic or questions. */
export function supportsOfflineStart({
  kind,
  subtopic,
  focusQuestionIds,
}: SessionOptions): boolean {
  return kind === 'drill' ? Boolean(subtopic || focusQuestionIds?.length) : !isExam(kind);
}

/** Selects from the prepared sessions and the cached bank. A short pool gives fewer questions. */
export function selectOfflineQuestions(
  options: SessionOptions,
  context: SelectionContext,
): string[] {
  const { progress, prepared } = context;
  const pool = createQuestionPool(context);
  const length = options.length ?? STANDARD_SESSION_LENGTH;
  const studySubtopics = listWeakestFirst(progress).map(({ subtopic }) => subtopic);
  const preparedIds = prepared?.weakAreaSessions.flatMap(({ questionIds }) => questionIds) ?? [];
  const weakIds = pool.rankIds([...preparedIds, ...pool.interleaveSubtopics(studySubtopics)]);

  if (options.kind === 'refresher') {
    const missedIds = pool.rankIds(prepared?.refresher?.questionIds ?? []);
    return takeDistinct([...missedIds, ...weakIds], REFRESHER_LENGTH);
  }
  if (options.kind === 'drill') {
    const focusIds = options.subtopic
      ? pool.interleaveSubtopics([options.subtopic])
      : pool.rankIds(options.focusQuestionIds ?? []);
    if (progress.plan === 'premium') return takeDistinct(focusIds, length);
    const fillerIds = weakIds.filter((id) => !focusIds.includes(id));
    return takeDistinct([...focusIds.slice(0, FREE_DRILL_FOCUS_COUNT), ...fillerIds], length);
  }

  const chosenSubtopics = listChosenSubtopics(options, progress);
  if (chosenSubtopics.length === 0 && !options.isRandom) return takeDistinct(weakIds, length);
  const ids = pool.interleaveSubtopics(chosenSubtopics.length ? chosenSubtopics : studySubtopics);
  return takeDistinct(options.isRandom ? shuffleIds(ids) : ids, length);
}

function createQuestionPool({ bank, prepared, preparedAt, sessions, now }: SelectionContext) {
  const localCorrectAnswers = sessions
    .flatMap(({ answers }) => answers)
    .filter(({ correct }) => correct)
    .map(({ questionId, at }) => ({ questionId, lastCorrectAt: at }));
  const excludedIds = new Set(
    [...(prepared?.recentCorrectAnswers ?? []), ...localCorrectAnswers]
      .filter(({ lastCorrectAt }) => !isEligible(lastCorrectAt, now))
      .map(({ questionId }) => questionId),
  );
  const usedIds = new Set(
    sessions
      .filter(({ startedAt }) => Date.parse(startedAt) >= preparedAt)
      .flatMap(({ questionIds }) => questionIds),
  );
  const questions = [...bank.questions.values()];

  /** Drops ineligible questions, and moves those used since the last sync to the end. */
  function rankIds(ids: string[]): string[] {
    const eligibleIds = ids.filter(
      (id) => bank.questions.get(id)?.isPublished && !excludedIds.has(id),
    );
    return [
      ...eligibleIds.filter((id) => !usedIds.has(id)),
      ...eligibleIds.filter((id) => usedIds.has(id)),
    ];
  }

  /** Lists one question of each subtopic in turn. */
  function interleaveSubtopics(codes: string[]): string[] {
    const groups = codes.map((code) =>
      rankIds(
        shuffleIds(questions.filter(({ subtopic }) => subtopic === code).map(({ id }) => id)),
      ),
    );
    const roundCount = Math.max(0, ...groups.map((group) => group.length));
    return Array.from({ length: roundCount }, (_, roundIndex) =>
      groups.flatMap((group) => group[roundIndex] ?? []),
    ).flat();
  }

  return { rankIds, interleaveSubtopics };
}

/** Returns `subtopics`, and all of each chosen area that has none among them, weakest first. */
function listChosenSubtopics(
  { areas, subtopics }: SessionOptions,
  { mastery }: MergedProgress,
): string[] {
  const namedItems = mastery.filter(({ subtopic }) => subtopics?.includes(subtopic));
  const wholeAreas = areas?.filter((area) => !namedItems.some((item) => item.area === area));
  return [...namedItems, ...mastery.filter(({ area }) => wholeAreas?.includes(area))]
    .sort((first, second) => first.score - second.score)
    .map(({ subtopic }) => subtopic);
}

function takeDistinct(ids: string[], count: number): string[] {
  return [...new Set(ids)].slice(0, count);
}

function shuffleIds(ids: string[]): string[] {
  return ids
    .map((id) => ({ id, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ id }) => id);
}
