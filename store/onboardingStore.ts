import { create } from 'zustand';

import type { Services } from '@/operations/services';

/** Mirrors the stored flag, which can only be read asynchronously. */
export const useOnboardingStore = create<{ isDone: boolean }>(() => ({ isDone: false }));

export function finishOnboarding({ flags, logError }: Services): void {
  useOnboardingStore.setState({ isDone: true });
  // If these fail, the worst effect is that onboarding shows once more.
  flags.setFlag('onboardingDone', 'true').catch(logError);
  flags.removeFlag('profileFormDraft').catch(logError);
}
