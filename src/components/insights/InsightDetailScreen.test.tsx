import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { buildErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { buildInsight } from '@/testing/insightFixtures';
import { renderScreen } from '@/testing/renderScreen';
import { signInTestUser } from '@/testing/testUser';
import { pressButton } from '@/testing/userActions';

import { InsightDetailScreen } from './InsightDetailScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const INSIGHT = buildInsight();
const ROUTE = `GET /insights/${INSIGHT.id}`;

function renderDetail() {
  return renderScreen(InsightDetailScreen, { params: { insightId: INSIGHT.id } });
}

beforeEach(async () => {
  await signInTestUser();
  installFakeApi({ [ROUTE]: () => ({ body: INSIGHT }) });
});

test('a source opens in the browser', async () => {
  await renderDetail();

  await userEvent.press(await screen.findByRole('link', { name: /Sample Register/ }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://www.example.com/item');
});

test('sharing sends the headline and the source URL', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockImplementation(jest.fn());
  await renderDetail();

  await pressButton('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: 'Sample headline\nhttps://www.example.com/item',
  });
});

test('a removed Insight says so', async () => {
  installFakeApi({ [ROUTE]: () => buildErrorResponse(404, 'not_found') });
  await renderDetail();

  expect(await screen.findByText('This story is no longer available')).toBeOnTheScreen();
});
