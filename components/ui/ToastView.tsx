import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorText } from '@/context/locale';
import { useDialogStore } from '@/store/dialogStore';
import { useToastStore, type Toast } from '@/store/toastStore';
import { SHADOWS } from '@/theme/colors';
import { FLOATING_BUTTON_CLEARANCE, TAB_BAR_CLEARANCE } from '@/theme/layout';

import { Icon } from './Icon';
import { Text } from './Text';

export function useToastText(toast: Toast | null): string | undefined {
  const errorText = useErrorText(toast && 'errorCode' in toast ? toast.errorCode : undefined);
  return toast && 'successText' in toast ? toast.successText : errorText;
}

/** Each sheet has one, because a modal covers the root's. Only the topmost draws the toast. */
export function ToastView({ sheetId }: { sheetId?: string }): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const isTopmost = useDialogStore((state) => state.visibleSheetIds.at(-1) === sheetId);
  const text = useToastText(toast);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!toast || !isTopmost) return null;

  const position =
    sheetId || isKeyboardVisible
      ? { top: insets.top + 6 }
      : { bottom: insets.bottom + TAB_BAR_CLEARANCE + FLOATING_BUTTON_CLEARANCE };
  const isError = 'errorCode' in toast;
  const color = isError ? 'danger' : 'success';
  return (
    <View className="absolute inset-x-4 items-center" style={{ ...position, pointerEvents: 'none' }}>
      <View
        className={`max-w-full flex-row items-center gap-2 rounded-card px-4 py-3 ${isError ? 'bg-dangerFill' : 'bg-successFill'}`}
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
        <Text role="alert" size="label" weight="semibold" color={color} className="shrink">
          {text}
        </Text>
      </View>
    </View>
  );
}
