import { useEffect, type ReactElement } from 'react';

import { ToastView, useToastText } from '@/components/ui/ToastView';
import { useServices } from '@/context/services';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, useToastStore } from '@/store/toastStore';

const SUCCESS_DURATION_MS = 2_200;
const ERROR_DURATION_MS = 6_000;

/** Announces each toast, and hides it after a while. */
export function ToastHost(): ReactElement {
  const { device } = useServices();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(useToastText(toast));

  useEffect(() => {
    if (!toast) return undefined;
    const isSuccess = 'successText' in toast;
    if (isSuccess) device.playSuccessHaptic();
    const timer = setTimeout(hideToast, isSuccess ? SUCCESS_DURATION_MS : ERROR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, device]);

  return <ToastView />;
}
