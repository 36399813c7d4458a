import { useServices } from '@/context/services';
import { runWithErrorCode } from '@/domain/errors';

import { useAction } from './useAction';

export function useUrlOpener(): (url: string) => void {
  const { device } = useServices();
  return useAction((url: string) => runWithErrorCode('linkFailed', () => device.openUrl(url))).run;
}
