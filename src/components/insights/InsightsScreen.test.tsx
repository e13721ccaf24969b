import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Insight } from '@/services/api/generated';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { buildInsight } from '@/testing/insightFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';

import { InsightsScreen } from './InsightsScreen';

const INSIGHT = buildInsight();
const OTHER_INSIGHT = buildInsight({
  id: '33333333-3333-4333-8333-333333333333',
  headline: 'Other headline',
});

function servePage(items: Insight[], nextCursor: string | null = null) {
  installFakeApi({ 'GET /insights': () => ({ body: { items, nextCursor } }) });
}

function serveFailure() {
  installFakeApi({ 'GET /insights': () => buildErrorResponse(429, 'too_many_requests') });
}

async function renderLoadedFeed(nextCursor: string | null = null) {
  servePage([INSIGHT], nextCursor);
  await renderScreen(InsightsScreen);
  return screen.findByRole('button', { name: /Sample headline/ });
}

beforeEach(() => signInTestUser());

test('a card has the date, headline, summary and source name', async () => {
  const card = await renderLoadedFeed();

  expect(card).toHaveTextContent(/Mar 4, 2026.*Sample headline.*Third sample.*Sample Register/);
});

test('an item dated by month shows no day', async () => {
  servePage([buildInsight({ publishedAt: '2026-09-01T00:00:00Z' })]);
  await renderScreen(InsightsScreen);

  expect(await screen.findByText('September 2026')).toBeOnTheScreen();
});

test('a skeleton shows while the feed loads', async () => {
  installFakeApi({ 'GET /insights': () => new Promise(() => {}) });
  await renderScreen(InsightsScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty feed shows a prompt', async () => {
  servePage([]);
  await renderScreen(InsightsScreen);

  expect(await screen.findByText('No Insights yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  serveFailure();
  await renderScreen(InsightsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  servePage([INSIGHT]);

  await userEvent.press(retryButton);

  expect(await screen.findByText(INSIGHT.headline)).toBeOnTheScreen();
});

test('a failed refresh keeps the cards', async () => {
  await renderLoadedFeed();
  serveFailure();

  await userEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByText('The latest news didn’t load.')).toBeOnTheScreen();
  expect(screen.getByText(INSIGHT.headline)).toBeOnTheScreen();
});

test('the end of the list appends the next page', async () => {
  const card = await renderLoadedFeed('next');
  servePage([OTHER_INSIGHT]);

  await fireEvent(card, 'endReached');

  expect(await screen.findByText(OTHER_INSIGHT.headline)).toBeOnTheScreen();
  expect(screen.getByText(INSIGHT.headline)).toBeOnTheScreen();
});

test('a failed next page is reported below the cards', async () => {
  const card = await renderLoadedFeed('next');
  serveFailure();

  await fireEvent(card, 'endReached');

  expect(await screen.findByText('Older news didn’t load')).toBeOnTheScreen();
});

test('refresh is disabled offline', async () => {
  await renderLoadedFeed();

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
});

test('offline with nothing saved shows the offline state', async () => {
  onlineManager.setOnline(false);
  await renderScreen(InsightsScreen);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
