import type {
  BankOutline,
  BankQuestion,
  Progress,
  SessionAnswer,
  SessionOverview,
  SessionStartRequest,
} from '@/services/api/generated';

export interface CachedQuestion extends BankQuestion {
  /** An unpublished question stays cached for the sessions that contain it. */
  isPublished: boolean;
}

export interface QuestionBank extends BankOutline {
  cursor: string;
  questions: ReadonlyMap<string, CachedQuestion>;
}

export type SessionOptions = Omit<SessionStartRequest, 'id' | 'startedAt' | 'questionIds'>;

export type SessionHeader = Pick<
  SessionOverview,
  'id' | 'kind' | 'area' | 'subtopic' | 'goalId' | 'startedAt' | 'questionIds' | 'isShortened'
>;

export interface AnswerEffect {
  scoreBefore: number;
  scoreAfter: number;
  readinessBefore: number;
  readinessAfter: number;
}

export interface LocalAnswer extends SessionAnswer {
  /** Absent when the answer was given on another device. */
  subtopic?: string;
  /** Absent in exams, and when the answer was given on another device. */
  effect?: AnswerEffect;
}

export interface LocalSession extends SessionHeader {
  currentIndex: number;
  /** The unsubmitted `chosenIndex` by question id. */
  drafts: Partial<Record<string, number>>;
  flaggedIds: string[];
  /** In the order in which the server receives them. */
  answers: LocalAnswer[];
  completedAt: string | null;
  /** The duration of a completed exam. */
  elapsedSeconds: number | null;
}

export interface OpenSession extends SessionHeader {
  /** In an exam, the number of drafts. */
  answerCount: number;
}

/** The server's progress, with the sessions and answers that it does not include yet. */
export interface MergedProgress extends Omit<Progress, 'openSessions'> {
  /** At most one exam and one other session, latest first. */
  openSessions: OpenSession[];
}
