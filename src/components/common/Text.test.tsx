import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { Text } from './Text';

async function renderCaptionOnAndroid(fontScale: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  await render(
    <Text variant="caption" maxFontSizeMultiplier={1.5}>
      Home
    </Text>,
  );
  return screen.getByText('Home');
}

test('above maxFontSizeMultiplier, Android text has a capped size and line height', async () => {
  const text = await renderCaptionOnAndroid(2);

  expect(text).toHaveStyle({ fontSize: 18, lineHeight: 24 });
  expect(text).toHaveProp('allowFontScaling', false);
});

test('below maxFontSizeMultiplier, Android text is scaled by the system', async () => {
  const text = await renderCaptionOnAndroid(1.3);

  expect(text).toHaveStyle({ fontSize: 12, lineHeight: 16 });
  expect(text).not.toHaveProp('allowFontScaling', false);
});
