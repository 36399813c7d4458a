import { useServices } from '@/context/services';
import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/operations/settings';

import { useErrorReporter } from './useErrorReporter';

/** For an idempotent write that the user may repeat at once, such as choosing a color. */
export function useSettingsUpdater(): (change: Partial<Settings>) => void {
  const services = useServices();
  const reportError = useErrorReporter();
  return (change) => {
    try {
      updateSettings(services, change);
    } catch (error) {
      reportError(error);
    }
  };
}
