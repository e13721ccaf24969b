import type { ComponentType } from 'react';

import { useQuestionBank } from '@/hooks/practice/useQuestionBank';
import type { BankQuestion } from '@/services/api/generated';
import { useLocalSession } from '@/store/sessionStore';
import type { LocalSession, QuestionBank } from '@/types/practice';

import { QuestionFallbackScreen } from './QuestionFallbackScreen';

export interface PlayerProps {
  session: LocalSession;
  question: BankQuestion;
  bank: QuestionBank;
}

interface CurrentQuestionLoaderProps {
  sessionId: string;
  player: ComponentType<PlayerProps>;
}

/** Renders `player` with the session's current question, once the bank has loaded. */
export function CurrentQuestionLoader({ sessionId, player: Player }: CurrentQuestionLoaderProps) {
  const session = useLocalSession(sessionId);
  const { bank, query } = useQuestionBank();
  const question = bank?.questions.get(session?.questionIds[session.currentIndex] ?? '');

  if (!bank || !session || !question) {
    return <QuestionFallbackScreen query={query} isMissing={bank !== undefined} />;
  }
  return <Player session={session} question={question} bank={bank} />;
}
