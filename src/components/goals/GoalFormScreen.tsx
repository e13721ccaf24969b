import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { z } from 'zod';

import { UpcomingDateRow } from '@/components/certification/DateRows';
import { FormTextField, ListGroup } from '@/components/common';
import { OnlineFormScreen } from '@/components/sync/OnlineFormScreen';
import { useErrorHandler } from '@/hooks/useErrorHandler';
import { useFormExit } from '@/hooks/useFormExit';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/routes';
import type { Goal } from '@/services/api/generated';
import { addGoal, saveGoalChanges } from '@/services/goals/goalWrites';
import { goalFormSchema } from '@/utils/goals/formSchemas';
import { GOAL_ERROR_MESSAGES } from '@/utils/goals/goalText';

import { GoalLoader } from './GoalLoader';
import { ReminderRow } from './ReminderRow';

const NEW_GOAL_VALUES = { text: '', dueDate: null, reminder: null };

/** Adds one of the user's own goals, or edits the one with `goalId`. */
export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>) {
  const goalId = route.params?.goalId;
  if (!goalId) return <GoalForm />;
  return <GoalLoader goalId={goalId}>{(goal) => <GoalForm goal={goal} />}</GoalLoader>;
}

function GoalForm({ goal }: { goal?: Goal }) {
  const handleError = useErrorHandler(GOAL_ERROR_MESSAGES);
  // One id for every attempt, so that a retry after a lost reply adds one goal.
  const [newGoalId] = useState(randomUUID);
  const form = useZodForm({
    schema: goalFormSchema,
    initialValues: goal ?? NEW_GOAL_VALUES,
    onSubmit: (values) => saveGoal(values).catch(handleError),
  });
  const { discardDialog, closeForm } = useFormExit(form);

  async function saveGoal(values: z.output<typeof goalFormSchema>) {
    if (goal) await saveGoalChanges(goal.id, values);
    else await addGoal({ id: newGoalId, ...values });
    closeForm(goal ? 'Goal saved' : 'Goal added');
  }

  return (
    <OnlineFormScreen
      title={goal ? 'Edit goal' : 'New goal'}
      submitLabel={goal ? 'Save goal' : 'Add goal'}
      form={form}
    >
      <FormTextField
        form={form}
        name="text"
        label="What do you want to get done?"
        placeholder="Call the testing center"
        autoFocus={!goal}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <ListGroup>
        <UpcomingDateRow
          label="Due"
          value={form.values.dueDate}
          onChange={(dueDate) => form.setFieldValue('dueDate', dueDate)}
        />
        <ReminderRow
          value={form.values.reminder}
          onChange={(reminder) => form.setFieldValue('reminder', reminder)}
        />
      </ListGroup>
      {discardDialog}
    </OnlineFormScreen>
  );
}
