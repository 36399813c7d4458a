import type { ComponentType } from 'react';
import type { View } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

export interface HtmlViewProps {
  /** A whole HTML document whose viewport is one A4 page wide. The view fills its parent and fits that width. */
  html: string;
  accessibilityLabel: string;
  /** Whether the user can scroll and zoom. */
  isInteractive: boolean;
}

export interface DatePickerProps {
  /** `YYYY-MM-DD`, as is the argument of `onChange`. */
  value: string;
  onChange: (date: string) => void;
}

/** The native views that an entry point passes to the root component. */
export interface PlatformViews {
  HtmlView: ComponentType<HtmlViewProps>;
  /** A view to show in a sheet, or a dialog of the system. */
  datePicker: { Calendar: ComponentType<DatePickerProps> } | { openDialog: (props: DatePickerProps) => void };
  /** Returns a base64 PNG of a mounted view that holds one Svg, with a transparent background. */
  captureView: (view: View, sizePixels: { width: number; height: number }) => Promise<string>;
}

export const [PlatformViewsContext, usePlatformViews] =
  createRequiredContext<PlatformViews>('PlatformViewsContext');
