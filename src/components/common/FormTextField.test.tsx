import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { useZodForm } from '@/hooks/useZodForm';

import { Button } from './Button';
import { FormTextField } from './FormTextField';

const schema = z.object({ task: z.string().trim().min(1, 'Describe the task.') });

function TaskForm({ onSubmit }: { onSubmit: (task: string) => void }) {
  const form = useZodForm({
    schema,
    initialValues: { task: '' },
    onSubmit: ({ task }) => onSubmit(task),
  });
  return (
    <>
      <FormTextField form={form} name="task" label="Task" />
      <Button label="Save" onPress={form.submitForm} />
    </>
  );
}

test('submitting an invalid value shows the schema message', async () => {
  await render(<TaskForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Describe the task.');
});

test('onSubmit receives the parsed value', async () => {
  const onSubmit = jest.fn();
  await render(<TaskForm onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Task'), ' Timed magnetos ');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith('Timed magnetos');
});
