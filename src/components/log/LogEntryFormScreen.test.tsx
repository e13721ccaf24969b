import { screen } from '@testing-library/react-native';

import { useWriteQueueStore } from '@/store/writeQueueStore';
import { installFakeApi } from '@/testing/fakeApi';
import { buildLogEntry, buildLogResponse } from '@/testing/logFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { createTestServices } from '@/testing/testServices';
import { signInTestUser } from '@/testing/testUser';
import { fillField, pressButton } from '@/testing/userActions';
import { getDeviceTimeZone, getToday } from '@/utils/dates';

import { LogEntryFormScreen } from './LogEntryFormScreen';

const entry = buildLogEntry({ hours: 2, supervisor: 'José Muñoz' });

beforeEach(async () => {
  await signInTestUser({ timezone: getDeviceTimeZone() });
  installFakeApi({ 'GET /log': () => buildLogResponse([entry, buildLogEntry({ hours: 20 })]) });
});

test.each([
  ['Enter hours like 1.5 or 1:30.', 'Hours', 'two'],
  ['Enter 0.1 to 24 hours.', 'Hours', '0:05'],
  ['Enter 0.1 to 24 hours.', 'Hours', '25'],
  ['That makes 24.5 hours on this day. A day can’t total more than 24.', 'Hours', '4:30'],
  ['Describe the work you did.', 'Task', ' '],
  ['Use 200 characters or fewer. This has 201.', 'Task', 'x'.repeat(201)],
  ['Use 100 characters or fewer. This has 101.', 'Aircraft (optional)', 'x'.repeat(101)],
])('shows "%s" and keeps the text', async (message, label, text) => {
  await renderScreen(LogEntryFormScreen, { params: { entryId: entry.id } });
  await fillField(label, text);

  await pressButton('Save entry');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(useWriteQueueStore.getState().writes).toEqual([]);
});

test('shows an error for a future date', async () => {
  const services = createTestServices({
    datePicker: {
      presentation: 'dialog',
      openDialog: ({ onConfirm }) => onConfirm(new Date(2999, 0, 1)),
    },
  });
  await renderScreen(LogEntryFormScreen, { services });

  await pressButton(/^Date:/);

  expect(await screen.findByText('The date can’t be in the future.')).toBeOnTheScreen();
});

test('shows 1:20 as 1.33 before saving', async () => {
  await renderScreen(LogEntryFormScreen);

  await fillField('Hours', '1:20');

  expect(await screen.findByText('Saves as 1.33 h')).toBeOnTheScreen();
});

test('a recent supervisor fills the field in one tap', async () => {
  await renderScreen(LogEntryFormScreen);

  await pressButton('Use José Muñoz');

  expect(screen.getByLabelText('Supervisor (optional)')).toHaveDisplayValue('José Muñoz');
});

test('starts in the category of the route', async () => {
  await renderScreen(LogEntryFormScreen, { params: { category: 'powerplant' } });

  expect(await screen.findByRole('radio', { name: 'Powerplant' })).toBeChecked();
});

test('a duplicate is saved as a new entry dated today', async () => {
  await renderScreen(LogEntryFormScreen, { params: { duplicatedEntryId: entry.id } });

  await pressButton('Save entry');

  expect(useWriteQueueStore.getState().writes).toMatchObject([
    { payload: { action: 'create', entry: { task: entry.task, hours: 2, date: getToday() } } },
  ]);
});
