import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DrillSheet } from '@/components/practice/DrillSheet';
import { ReplaceSessionDialog } from '@/components/practice/ReplaceSessionDialog';
import { useAccount } from '@/hooks/useAccount';
import { launchSession, prepareResume } from '@/services/practice/sessionLauncher';
import type { OpenSession, SessionOptions } from '@/types/practice';
import { hasActivePremium } from '@/utils/billing/plans';
import { abandonsOpenSession, findFreePlanLimit, isExam } from '@/utils/practice/sessionRules';

import { useOpenSession } from './useOpenSession';
import { useProgress } from './useProgress';

interface SessionStarter {
  startSession: (options: SessionOptions) => void;
  resumeSession: (session: OpenSession) => void;
  isStarting: boolean;
  /** While a session opens: its id if it is resumed, else its subtopic, else its kind. */
  pendingKey: string | null;
  /** The drill sheet and the confirmation dialog. The caller renders them. */
  overlays: ReactNode;
}

type Prompt =
  | { type: 'drill'; options: SessionOptions }
  | { type: 'replace'; options: SessionOptions; session: OpenSession };

/** Starts a session of any kind, online or offline, after the checks and prompts that it needs. */
export function useStartSession(): SessionStarter {
  const navigation = useNavigation();
  const isFreePlan = !hasActivePremium(useAccount());
  const { progress } = useProgress();
  const { openSession, isBusy, pendingKey } = useOpenSession();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const openSessions = progress?.openSessions ?? [];

  function startSession(options: SessionOptions): void {
    if (isBusy()) return;
    const goalSession = openSessions.find(({ goalId }) => goalId && goalId === options.goalId);
    const limit = isFreePlan && progress ? findFreePlanLimit(options.kind, progress) : null;

    if (goalSession) resumeSession(goalSession);
    else if (limit) navigation.navigate('Paywall', limit);
    else if (isFreePlan && options.kind === 'drill' && !options.goalId) {
      setPrompt({ type: 'drill', options });
    } else confirmReplacement(options);
  }

  function confirmReplacement(options: SessionOptions): void {
    const sessions = openSessions.filter(({ kind }) => abandonsOpenSession(options.kind, kind));
    // Abandoning an exam loses its drafts, so the dialog names the exam if there is one.
    const session = sessions.find(({ kind }) => isExam(kind)) ?? sessions[0];
    if (session) setPrompt({ type: 'replace', options, session });
    else createSession(options);
  }

  function createSession(options: SessionOptions): void {
    setPrompt(null);
    openSession({
      key: options.subtopic ?? options.kind,
      loadSession: () => launchSession(options, progress),
    });
  }

  function resumeSession(session: OpenSession): void {
    setPrompt(null);
    openSession({ key: session.id, loadSession: () => prepareResume(session) });
  }

  const overlays = (
    <>
      {prompt?.type === 'drill' && (
        <DrillSheet
          options={prompt.options}
          progress={progress}
          onStart={() => confirmReplacement(prompt.options)}
          onClose={() => setPrompt(null)}
        />
      )}
      {prompt?.type === 'replace' && (
        <ReplaceSessionDialog
          session={prompt.session}
          onResume={() => resumeSession(prompt.session)}
          onReplace={() => createSession(prompt.options)}
          onCancel={() => setPrompt(null)}
        />
      )}
    </>
  );

  return { startSession, resumeSession, isStarting: pendingKey !== null, pendingKey, overlays };
}
