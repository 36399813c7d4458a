import type { DatePickerProps, HtmlViewProps, PlatformViews } from '@/context/platformViews';
import { usePalette } from '@/context/theme';
import { PAGE_WIDTH_PIXELS } from '@/domain/pageGeometry';
import { FONT_FAMILIES } from '@/theme/typography';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { rasterizeSvg } from './browserImages';

function FrameView({ html, accessibilityLabel, isInteractive }: HtmlViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = width / PAGE_WIDTH_PIXELS;

  // A double click stands in for the pinch gesture.
  function listenForZoom(frame: HTMLIFrameElement): void {
    const root = frame.contentDocument?.documentElement;
    root?.addEventListener('dblclick', () =>
      root.style.setProperty('zoom', root.style.getPropertyValue('zoom') ? '' : '2'),
    );
  }

  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          tabIndex={isInteractive ? 0 : -1}
          onLoad={(event) => listenForZoom(event.currentTarget)}
          style={{
            position: 'absolute',
            border: 0,
            width: PAGE_WIDTH_PIXELS,
            height: height / scale,
            transform: `scale(${scale})`,
            transformOrigin: '0 0',
          }}
        />
      )}
    </View>
  );
}

function DateInput({ value, onChange }: DatePickerProps): ReactElement {
  const { surface, text, border } = usePalette();
  return (
    <input
      type="date"
      aria-label="Date"
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: 16,
        borderRadius: 12,
        border: `1px solid ${border}`,
        background: surface,
        color: text,
        font: `16px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}

export const browserViews: PlatformViews = {
  HtmlView: FrameView,
  datePicker: { Calendar: DateInput },
  async captureView(view, { width, height }) {
    const svg = view instanceof HTMLElement && view.querySelector('svg')?.cloneNode(true);
    if (!(svg instanceof SVGElement)) throw new Error('view must hold an svg element');
    svg.setAttribute('width', String(width));
    svg.setAttribute('height', String(height));
    return rasterizeSvg(new XMLSerializer().serializeToString(svg));
  },
};
