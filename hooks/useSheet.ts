import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  /** `onClosed` runs once the sheet has left the screen; iOS can present nothing else before that. */
  close: (onClosed?: () => void) => void;
  /** Called by Sheet. */
  handleClosed: () => void;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingCallback = useRef<() => void>(undefined);

  const open = useCallback(() => {
    Keyboard.dismiss();
    pendingCallback.current = undefined;
    setIsOpen(true);
  }, []);

  return {
    isOpen,
    open,
    close(onClosed) {
      Keyboard.dismiss();
      pendingCallback.current ??= onClosed;
      setIsOpen(false);
    },
    handleClosed() {
      const callback = pendingCallback.current;
      pendingCallback.current = undefined;
      callback?.();
    },
  };
}
