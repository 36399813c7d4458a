import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const PRESENTATION_TIMEOUT_MS = 1_500;

/**
 * iOS drops a modal that is presented while a share sheet is still up, and React Native does not retry.
 * Give the modal `attemptKey` as its key and `confirmShown` as `onShow`: it remounts until it is shown.
 */
export function usePresentationRetry(isOpen: boolean): {
  attemptKey: number;
  confirmShown: () => void;
  resetShown: () => void;
} {
  const [attemptKey, setAttemptKey] = useState(0);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios' || !isOpen || isShown) return undefined;
    const timer = setInterval(() => setAttemptKey((key) => key + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [isOpen, isShown]);

  return { attemptKey, confirmShown: () => setIsShown(true), resetShown: () => setIsShown(false) };
}
