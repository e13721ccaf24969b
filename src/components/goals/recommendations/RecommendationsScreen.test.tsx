import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { RecommendationSet } from '@/services/api/generated';
import { buildCertification } from '@/testing/certificationFixtures';
import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { buildGoalPreferences, buildRecommendationSet, GOAL_ID } from '@/testing/goalFixtures';
import { TEST_TIME } from '@/testing/practice';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';
import { pressButton } from '@/testing/userActions';

import { RecommendationsScreen } from './RecommendationsScreen';

const ACCEPT_ROUTE = `POST /goals/recommendations/${GOAL_ID}/accept`;
const RECOMMEND_ROUTE = 'POST /goals/recommend';
const NOTE_PLACEHOLDER = 'I work nights until the 20th';

beforeEach(async () => {
  jest.setSystemTime(new Date(TEST_TIME));
  await signInTestUser();
});

async function renderRecommendations(set: Partial<RecommendationSet> = {}, routes = {}) {
  const requests = installFakeApi({
    'GET /goals/preferences': () => ({ body: buildGoalPreferences() }),
    'GET /goals/recommendations': () => ({ body: buildRecommendationSet(set) }),
    [RECOMMEND_ROUTE]: () => ({ body: buildRecommendationSet(set) }),
    ...routes,
  });
  return { requests, ...(await renderScreen(RecommendationsScreen)) };
}

test('a card shows its gain and cost under the AI notice', async () => {
  await renderRecommendations();

  for (const text of ['About +0.8 points', '1 session', '15 min', /AI output may contain errors/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('with nothing to recommend, the summary says why', async () => {
  await renderRecommendations({ summary: 'You’re on track.', recommendations: [] });

  expect(await screen.findByText('You’re on track.')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to add right now')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const respond = jest
    .fn()
    .mockReturnValueOnce(buildErrorResponse(429, 'too_many_requests'))
    .mockReturnValue({ body: buildRecommendationSet() });
  await renderRecommendations({}, { [RECOMMEND_ROUTE]: respond });

  await pressButton('Try again');

  expect(await screen.findByText('Biggest gain')).toBeOnTheScreen();
});

test('offline, a banner shows and the decisions are disabled', async () => {
  await renderRecommendations();
  await screen.findByText('Biggest gain');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept goal' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();
});

test('the first-use form requires a study day', async () => {
  const routes = {
    'GET /goals/preferences': () => ({
      body: buildGoalPreferences({ wasPrompted: false, studyDays: [1] }),
    }),
    'GET /certification': () => ({ body: buildCertification() }),
  };
  await renderRecommendations({}, routes);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Monday' }));

  expect(await screen.findByText('Pick at least one study day.')).toBeOnTheScreen();
});

describe('"Why this?"', () => {
  async function selectLargerSize() {
    await pressButton(/Why\sthis/);
    await userEvent.press(await screen.findByRole('radio', { name: '20 questions' }));
  }

  test('the task and its forecast follow the size', async () => {
    await renderRecommendations();

    await selectLargerSize();

    expect(screen.getByText('Answer 20 hydraulics questions')).toBeOnTheScreen();
    expect(screen.getByText('With this goal 71.6%')).toBeOnTheScreen();
    expect(screen.getByText('About +1.6 points')).toBeOnTheScreen();
  });

  test('a larger size moves the due date to the first one that fits', async () => {
    const { requests } = await renderRecommendations();

    await selectLargerSize();
    await pressButton('Accept goal');

    expect(requests.at(-1)?.body).toEqual({
      targetValue: 20,
      dueDate: '2027-01-23',
      reminder: null,
    });
  });

  test('a refused size stays selected, with the cause', async () => {
    const routes = { [ACCEPT_ROUTE]: () => buildErrorResponse(409, 'goal_does_not_fit') };
    await renderRecommendations({}, routes);

    await selectLargerSize();
    await pressButton('Accept goal');

    expect(await screen.findByText(/smaller size or a later date/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '20 questions' })).toBeChecked();
  });

  test('a refused notification permission is explained', async () => {
    const { services } = await renderRecommendations();
    jest.mocked(services.notifications.requestPermission).mockResolvedValue('denied');

    await pressButton(/Why\sthis/);
    await pressButton('Remind me: Off');
    await pressButton('Set reminder');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('the language model', () => {
  test('has no note field when it is not configured', async () => {
    await renderRecommendations({ isNoteAvailable: false });
    await screen.findByText('Biggest gain');

    expect(screen.queryByPlaceholderText(NOTE_PLACEHOLDER)).toBeNull();
  });

  test('reports a note that it could not use', async () => {
    const { requests } = await renderRecommendations({ isNoteAvailable: true });

    await userEvent.paste(await screen.findByPlaceholderText(NOTE_PLACEHOLDER), ' Away Friday ');
    await pressButton('Update recommendations');

    expect(await screen.findByText(/couldn’t use your note/)).toBeOnTheScreen();
    expect(requests.at(-1)?.body).toEqual({ note: 'Away Friday' });
  });

  test('keeps its stored result when the screen opens again', async () => {
    const { requests } = await renderRecommendations({ isModelWorded: true });
    await screen.findByText('Biggest gain');

    expect(requests.map(({ route }) => route)).not.toContain(RECOMMEND_ROUTE);
  });
});
