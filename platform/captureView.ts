import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export function captureView(view: View, sizePixels: { width: number; height: number }): Promise<string> {
  // iOS takes the size in points, Android in pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: sizePixels.width / pixelsPerUnit,
    height: sizePixels.height / pixelsPerUnit,
  });
}
