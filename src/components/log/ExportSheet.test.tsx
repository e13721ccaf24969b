import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { exportRefundHandler } from '@/services/log/logExport';
import { addEntry, logWriteHandler } from '@/services/log/logWrites';
import { flushWriteQueue, startWriteQueue } from '@/services/writeQueue/writeQueue';
import { showToast } from '@/store/toastStore';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { buildLogEntry, buildLogResponse } from '@/testing/logFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { buildAccount, signInTestUser } from '@/testing/testUser';
import { fillField, pressButton } from '@/testing/userActions';

import { ExportSheet } from './ExportSheet';

const entry = buildLogEntry();
let stopWriteQueue: () => void;

function buildUsageResponse(remainingCount: number) {
  const quota = {
    limit: 2,
    usedCount: 2 - remainingCount,
    remainingCount,
    resetAt: '2027-02-01T00:00:00-06:00',
  };
  const quotas = { sessions: quota, diagnostics: quota, assistantMessages: quota, exports: quota };
  return { body: { ...quotas, plan: 'free', projectLimit: 3 } };
}

function installRoutes(overrides: Parameters<typeof installFakeApi>[0] = {}) {
  return installFakeApi({
    'GET /log': () => buildLogResponse([entry]),
    'GET /usage': () => buildUsageResponse(2),
    'POST /export': () => ({ body: '<html>' }),
    ...overrides,
  });
}

async function renderSheet() {
  const { services, onNavigate } = await renderScreen(() => (
    <ExportSheet visible onClose={jest.fn()} />
  ));
  await screen.findByText(/exports left this month/);
  return { fileSharing: jest.mocked(services.fileSharing), onNavigate };
}

beforeEach(async () => {
  await signInTestUser({ fullName: 'Sam Rivera' });
  installRoutes();
  stopWriteQueue = startWriteQueue([logWriteHandler, exportRefundHandler]);
});

afterEach(() => stopWriteQueue());

test('the first PDF asks for a name', async () => {
  await signInTestUser({ fullName: null });
  installRoutes();
  const { fileSharing } = await renderSheet();

  await pressButton('Export PDF');

  expect(screen.getByText('Enter your name for the record.')).toBeOnTheScreen();
  expect(fileSharing.shareFile).not.toHaveBeenCalled();
});

test('an edited name is saved to the account', async () => {
  const requests = installRoutes({ 'PATCH /account': () => ({ body: buildAccount() }) });
  await renderSheet();
  await fillField('Name on the record', ' Samantha Rivera ');

  await pressButton('Export PDF');

  expect(requests.find(({ route }) => route === 'PATCH /account')?.body).toEqual({
    fullName: 'Samantha Rivera',
  });
});

test('unsent entries are sent before the export', async () => {
  addEntry(entry);
  await flushWriteQueue();
  await renderSheet();
  const requests = installRoutes({ 'POST /log': () => ({ status: 201, body: entry }) });

  await pressButton('Export PDF');
  await screen.findByText('Share the last PDF again');

  const writeRoutes = requests
    .map(({ route }) => route)
    .filter((route) => route.startsWith('POST'));
  expect(writeRoutes).toEqual(['POST /log', 'POST /export']);
});

test('an entry that cannot be sent stops the export', async () => {
  addEntry(entry);
  const { fileSharing } = await renderSheet();

  await pressButton('Export PDF');

  expect(await screen.findByText(/haven’t synced yet/)).toBeOnTheScreen();
  expect(fileSharing.shareFile).not.toHaveBeenCalled();
});

test('a PDF that fails to print is refunded', async () => {
  const requests = installRoutes();
  const { fileSharing } = await renderSheet();
  fileSharing.savePdfFile.mockRejectedValue(new Error('no space left on device'));

  await pressButton('Export PDF');

  expect(await screen.findByText(/wasn’t counted/)).toBeOnTheScreen();
  await waitFor(() => expect(requests.some(({ route }) => route.endsWith('/refund'))).toBe(true));
});

test('sharing the last file again requests no export', async () => {
  const requests = installRoutes();
  const { fileSharing } = await renderSheet();
  await pressButton('Export PDF');

  await pressButton(/Share the last PDF again/);

  expect(fileSharing.shareFile).toHaveBeenCalledTimes(2);
  expect(requests.filter(({ route }) => route === 'POST /export')).toHaveLength(1);
});

test('a limit reached on another device shows its reset date', async () => {
  await renderSheet();
  installRoutes({
    'GET /usage': () => buildUsageResponse(0),
    'POST /export': () => buildErrorResponse(402, 'export_limit_reached'),
  });

  await pressButton('Export PDF');

  expect(await screen.findByText('You get 2 more on Monday, Feb 1.')).toBeOnTheScreen();
});

test('the limit offers an upgrade', async () => {
  installRoutes({ 'GET /usage': () => buildUsageResponse(0) });
  const { onNavigate } = await renderSheet();

  await pressButton('Upgrade for more exports');

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Paywall' }));
});

test('a new export is disabled offline', async () => {
  await renderSheet();

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test('a date range starts at the oldest entry', async () => {
  const requests = installRoutes();
  await renderSheet();
  await userEvent.press(screen.getByRole('radio', { name: 'Date range' }));

  await pressButton('Export PDF');

  expect(requests.find(({ route }) => route === 'POST /export')?.body).toMatchObject({
    startDate: entry.date,
  });
});

test('opening the sheet hides an earlier toast', async () => {
  showToast({ message: 'Entry added' });

  await renderSheet();

  expect(screen.queryByText('Entry added')).toBeNull();
});
