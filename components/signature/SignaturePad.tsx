import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/screens/Footer';
import { Screen } from '@/components/ui/screens/Screen';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { useMessages } from '@/context/locale';
import { usePlatformViews } from '@/context/platformViews';
import { useServices } from '@/context/services';
import { getInkBounds } from '@/domain/signatureStrokes';
import { navigateBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { signatureMessages } from '@/i18n/messages/signature';
import { storeImage } from '@/operations/images';
import { createStrokeStore } from '@/store/strokeStore';
import { showSuccess } from '@/store/toastStore';

import { SignatureCanvas } from './SignatureCanvas';

// About 300 dpi at the printed size.
const MAX_IMAGE_SIDE_PIXELS = 660;

interface SignaturePadProps extends PropsWithChildren {
  title: string;
  signerName: string;
  savedSignaturePath?: string | null;
  /** Keeps Accept disabled, such as while the signer's name is missing. */
  isIncomplete?: boolean;
  onAccept: (signaturePath: string) => void;
}

/** The signature screen. `children` say what is being signed. */
export function SignaturePad({
  title,
  signerName,
  savedSignaturePath,
  isIncomplete = false,
  onAccept,
  children,
}: SignaturePadProps): ReactElement {
  const services = useServices();
  const { captureView } = usePlatformViews();
  const messages = useMessages(signatureMessages);
  const [store] = useState(createStrokeStore);
  const isEmpty = useStore(store, (state) => state.strokes.length === 0);
  const inkRef = useRef<View>(null);
  const { undoStroke, clearStrokes } = store.getState();
  const leaveScreen = useLeaveGuard(!isEmpty);

  function finishSigning(signaturePath: string): void {
    onAccept(signaturePath);
    showSuccess(messages.signed);
    leaveScreen(navigateBack);
  }

  const applySavedSignature = useAction(finishSigning);
  const acceptDrawing = useAction(async () => {
    if (!inkRef.current) return;
    const { width, height } = getInkBounds(store.getState().strokes);
    const scale = MAX_IMAGE_SIDE_PIXELS / Math.max(width, height);
    const base64 = await captureView(inkRef.current, {
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    });
    finishSigning(storeImage(services, base64, 'png'));
  });

  return (
    <Screen>
      <StackHeader isClosable title={title} />
      <View className="gap-3 px-4 pt-1">{children}</View>
      <View className="flex-1 justify-center gap-3 py-3" onTouchStart={Keyboard.dismiss}>
        <SignatureCanvas store={store} inkRef={inkRef} signerName={signerName} />
        <View className="px-6">
          <ButtonRow>
            <Button
              isWide
              variant="secondary"
              icon="arrow-undo-outline"
              label={messages.undo}
              isDisabled={isEmpty}
              onPress={undoStroke}
            />
            <Button
              isWide
              variant="secondary"
              icon="trash-outline"
              label={messages.clear}
              isDisabled={isEmpty}
              onPress={clearStrokes}
            />
          </ButtonRow>
        </View>
      </View>
      <Footer>
        {savedSignaturePath && (
          <Button
            variant="link"
            label={messages.useSaved}
            onPress={() => applySavedSignature.run(savedSignaturePath)}
          />
        )}
        <Button
          label={messages.accept}
          isDisabled={isEmpty || isIncomplete}
          isBusy={acceptDrawing.isRunning}
          onPress={acceptDrawing.run}
        />
      </Footer>
    </Screen>
  );
}
