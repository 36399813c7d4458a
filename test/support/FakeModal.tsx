import { useEffect, useEffectEvent } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Like the native modal, it hides the screen below from queries, and calls `onDismiss` on iOS only. */
export default function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible || Platform.OS !== 'ios') return undefined;
    return () => void setTimeout(() => reportDismissal());
  }, [visible]);
  return visible ? <View testID="modal">{children}</View> : null;
}
