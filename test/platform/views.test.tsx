import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureView } from '@/platform/captureView';
import { HtmlView } from '@/platform/HtmlView';

describe('HtmlView', () => {
  beforeEach(() => void render(<HtmlView html="<p></p>" accessibilityLabel="Preview" isInteractive />));

  it('runs no script and ignores the system font size', () => {
    expect(screen.getByLabelText('Preview').props).toMatchObject({ javaScriptEnabled: false, textZoom: 100 });
  });

  it.each([
    ['about:blank', true],
    ['https://example.com', false],
  ])('allows a load of %s: %s', (url, expected) => {
    expect(screen.getByLabelText('Preview').props.onShouldStartLoadWithRequest({ url })).toBe(expected);
  });
});

it('captureView passes points on iOS and pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValueOnce(3);
  await captureView({} as View, { width: 600, height: 300 });
  expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject({
    result: 'base64',
    width: Platform.OS === 'ios' ? 200 : 600,
  });
});
