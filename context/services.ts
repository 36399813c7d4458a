import type { Services } from '@/operations/services';

import { createRequiredContext } from './createRequiredContext';
import type { PlatformViews } from './platformViews';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export const [PlatformViewsContext, usePlatformViews] =
  createRequiredContext<PlatformViews>('PlatformViewsContext');
