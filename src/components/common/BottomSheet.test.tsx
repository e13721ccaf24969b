import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/layout/OverlayHost';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { TextField } from './TextField';

function RenameScreen() {
  const [isVisible, setIsVisible] = useState(false);
  const [name, setName] = useState('');
  return (
    <>
      <Button label="Rename" onPress={() => setIsVisible(true)} />
      <BottomSheet
        visible={isVisible}
        title="Rename project"
        isDirty={name !== ''}
        onClose={() => setIsVisible(false)}
      >
        <TextField label="Name" value={name} onChangeText={setName} />
      </BottomSheet>
    </>
  );
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  await render(
    <GestureHandlerRootView>
      <OverlayHost>
        <RenameScreen />
      </OverlayHost>
    </GestureHandlerRootView>,
  );
  await pressButton('Rename');
});

test('an open sheet hides the screen from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Rename' })).not.toBeOnTheScreen();
});

test('an unchanged sheet closes without confirmation', async () => {
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

test('Keep editing returns to the typed text', async () => {
  await userEvent.type(screen.getByLabelText('Name'), 'Airframe');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Airframe');
});

test('Discard closes both the dialog and the sheet', async () => {
  await userEvent.type(screen.getByLabelText('Name'), 'Airframe');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});
