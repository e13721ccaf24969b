import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ExamDateSheet } from '@/components/certification/ExamDateSheet';
import { Button, type ButtonProps } from '@/components/common';
import { useGoalStatus } from '@/hooks/goals/useGoalStatus';
import { useStartSession } from '@/hooks/practice/useStartSession';
import type { Goal, GoalActionType } from '@/services/api/generated';
import { getSessionOptions } from '@/utils/goals/goalRules';

interface GoalActionButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  goal: Goal;
}

/** Starts the work of an open, recommended goal. Renders nothing for any other goal. */
export function GoalActionButton({ goal, ...buttonProps }: GoalActionButtonProps) {
  const navigation = useNavigation();
  const { startSession, isStarting, overlays } = useStartSession();
  const { setStatus } = useGoalStatus(goal.id);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  if (!goal.action) return null;

  const { type, label, area, checklistItemId, logCategory } = goal.action;
  const handlers: Record<GoalActionType, () => void> = {
    start_drill: () => startSession(getSessionOptions(goal)),
    start_diagnostic: () => navigation.navigate('DiagnosticIntro'),
    start_practice_test: () =>
      navigation.navigate('PracticeTestIntro', { area: area ?? undefined }),
    set_exam_date: () => setIsChoosingDate(true),
    open_checklist_item: () =>
      checklistItemId && navigation.navigate('ChecklistItem', { itemId: checklistItemId }),
    open_log_form: () =>
      navigation.navigate('LogEntryForm', { category: logCategory ?? undefined }),
    open_log_entries: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Log', params: { filter: 'missingSupervisor' } },
        { pop: true },
      ),
  };

  function keepExamDate() {
    setIsChoosingDate(false);
    setStatus('dismissed');
  }

  return (
    <>
      <Button {...buttonProps} label={label} loading={isStarting} onPress={handlers[type]} />
      {overlays}
      {isChoosingDate && area && (
        <ExamDateSheet
          area={area}
          onKeepDate={keepExamDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
}
