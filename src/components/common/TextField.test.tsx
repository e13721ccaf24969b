import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { TextField } from './TextField';

function DigitsField() {
  const [code, setCode] = useState('');
  return (
    <TextField
      label="Code"
      value={code}
      onChangeText={(text) => setCode(text.replace(/\D/g, ''))}
    />
  );
}

test('an error replaces the hint', async () => {
  await render(<TextField label="Hours" hint="For example 1.5" error="Enter the hours." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the hours.');
  expect(screen.queryByText('For example 1.5')).not.toBeOnTheScreen();
});

test('the toggle reveals secure text', async () => {
  await render(<TextField label="Password" secureTextEntry />);

  await userEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a controlled field drops text that its owner rejects', async () => {
  await render(<DigitsField />);

  await userEvent.type(screen.getByLabelText('Code'), '1a2b');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
});
