import { Platform } from 'react-native';

import type { PlatformViews } from '@/context/platformViews';

import { captureView } from './captureView';
import { openDateDialog } from './dateDialog';
import { HtmlView } from './HtmlView';
import { InlineCalendar } from './InlineCalendar';

export const phoneViews: PlatformViews = {
  HtmlView,
  datePicker: Platform.OS === 'ios' ? { Calendar: InlineCalendar } : { openDialog: openDateDialog },
  captureView,
};
