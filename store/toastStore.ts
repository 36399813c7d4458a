import { create } from 'zustand';

import type { ErrorCode } from '@/domain/errors';

export type Toast = { successText: string } | { errorCode: ErrorCode };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showSuccess(successText: string): void {
  useToastStore.setState({ toast: { successText } });
}

export function showError(errorCode: ErrorCode): void {
  useToastStore.setState({ toast: { errorCode } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
