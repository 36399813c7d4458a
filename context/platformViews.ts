import type { ComponentType } from 'react';
import type { View } from 'react-native';

export interface HtmlViewProps {
  /** A whole HTML document whose viewport is one A4 page wide. The view fills its parent and fits that width. */
  html: string;
  accessibilityLabel: string;
  /** Whether the user can scroll and zoom. */
  isInteractive: boolean;
}

export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  /** `YYYY-MM-DD`, as is the argument of `onSelect`. */
  value: string;
  /** Called before `onClose` when the user chooses a date. */
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** The native views that an entry point passes to the root component. */
export interface PlatformViews {
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Returns a base64 PNG of a mounted view that holds one Svg, with a transparent background. */
  captureView: (view: View, sizePixels: { width: number; height: number }) => Promise<string>;
}
