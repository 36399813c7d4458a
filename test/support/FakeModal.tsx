import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** While `isBusy` is set, iOS drops a presentation, as it does under a share sheet. */
export const fakePresenter = { isBusy: false };

function PresentedModal({ onShow, onDismiss, children }: ModalProps) {
  const [isDropped] = useState(Platform.OS === 'ios' && fakePresenter.isBusy);
  const reportShow = useEffectEvent(onShow as () => void);
  const reportDismissal = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
  useEffect(() => {
    if (isDropped) return undefined;
    reportShow();
    return () => void setTimeout(() => reportDismissal());
  }, [isDropped]);
  return isDropped ? null : <View testID="modal">{children}</View>;
}

/** Like the native modal, it calls `onShow`, and `onDismiss` on iOS only. */
export default function FakeModal(props: ModalProps) {
  return props.visible ? <PresentedModal {...props} /> : null;
}
