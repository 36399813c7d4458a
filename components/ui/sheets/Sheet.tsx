import { useEffect, useId, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastView } from '@/components/ui/ToastView';
import { useMessages } from '@/context/locale';
import { CanFocusContext } from '@/context/sheetPresentation';
import { usePalette } from '@/context/theme';
import { usePresentationRetry } from '@/hooks/usePresentationRetry';
import type { SheetController } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { setSheetVisible } from '@/store/dialogStore';

const ANIMATION_MS = 200;
// The library reads a duration of 0 as its default.
const NO_ANIMATION_MS = 1;

interface SheetProps extends PropsWithChildren {
  sheet: SheetController;
  title: string;
  footer?: ReactNode;
  /** A `form` ignores backdrop presses, so that a stray tap loses no input. A `list` is tall and scrolls itself. */
  kind?: 'choice' | 'form' | 'list';
  /** Replaces `sheet.close` for the close button, the backdrop and Android's back button. */
  onCancel?: () => void;
}

/** The app's only use of react-native-modal. Keep it mounted; its children mount each time it opens. */
export function Sheet({
  sheet,
  title,
  footer,
  kind = 'choice',
  onCancel = sheet.close,
  children,
}: SheetProps): ReactElement {
  const sheetId = useId();
  const palette = usePalette();
  const duration = useReducedMotion() ? NO_ANIMATION_MS : ANIMATION_MS;
  const { attemptKey, confirmShown, resetShown } = usePresentationRetry(sheet.isOpen);
  const [hasEntered, setHasEntered] = useState(false);
  useEffect(() => () => setSheetVisible(sheetId, false), [sheetId]);

  function handleHidden(): void {
    setSheetVisible(sheetId, false);
    setHasEntered(false);
    resetShown();
    sheet.handleClosed();
  }

  return (
    <Modal
      key={attemptKey}
      onShow={confirmShown}
      onModalShow={() => setHasEntered(true)}
      isVisible={sheet.isOpen}
      style={{ margin: 0 }}
      useNativeDriver
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.55}
      customBackdrop={<View style={{ flex: 1, backgroundColor: palette.backdrop }} />}
      onBackButtonPress={() => onCancel()}
      onModalWillShow={() => setSheetVisible(sheetId, true)}
      // `onModalHide` does not wait for the dismissal on iOS.
      {...(Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden })}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope>
          {/* It fills the modal, so its offset is 0. `automaticOffset` would measure it during the slide-in. */}
          <KeyboardAvoidingView
            behavior="padding"
            collapsable={false}
            style={{ flex: 1, pointerEvents: sheet.isOpen ? 'auto' : 'none' }}
          >
            <SheetPanel title={title} footer={footer} kind={kind} onCancel={() => onCancel()}>
              <CanFocusContext value={hasEntered}>{children}</CanFocusContext>
            </SheetPanel>
          </KeyboardAvoidingView>
          <ToastView sheetId={sheetId} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({
  title,
  footer,
  kind,
  onCancel,
  children,
}: Omit<SheetProps, 'sheet'> & { onCancel: () => void }): ReactElement {
  const messages = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isList = kind === 'list';
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={kind === 'form' ? Keyboard.dismiss : onCancel}
        style={{ flexGrow: isList ? 0 : 1, minHeight: insets.top + 16 }}
      />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        className={`w-full max-w-column self-center rounded-t-sheet bg-background ${isList ? 'flex-1' : 'shrink'}`}
        style={{ paddingBottom: isKeyboardVisible ? 0 : insets.bottom }}
      >
        <View className="flex-row items-center pb-1 pl-4 pr-1 pt-2.5">
          <Text role="heading" size="title" weight="bold" className="flex-1">
            {title}
          </Text>
          <IconButton label={messages.close} icon="close" onPress={onCancel} />
        </View>
        {isList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-3 px-4 pb-4">{children}</View>
          </ScrollView>
        )}
        {footer && (
          <View className="px-4 pb-3">
            <DoubleTapGuard>{footer}</DoubleTapGuard>
          </View>
        )}
      </View>
    </>
  );
}
