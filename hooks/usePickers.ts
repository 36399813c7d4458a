import { useEffect, useEffectEvent } from 'react';

import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { runWithErrorCode } from '@/domain/errors';
import { createEmptyAddress, type Party } from '@/domain/parties/party';
import { commonMessages } from '@/i18n/messages/common';
import type { PickedImage, PickResult } from '@/operations/services';
import { askConfirmation } from '@/store/dialogStore';

import { useProfile } from './queries/useStoredData';
import { useAction, type Action } from './useAction';
import { useErrorReporter } from './useErrorReporter';

/** Unwraps a picker's result. After a denied permission it explains why, and offers the system settings. */
function usePickResultHandler(
  permission: 'photos' | 'contacts',
): <Value>(result: PickResult<Value>) => Promise<Value | undefined> {
  const { device } = useServices();
  const messages = useMessages(commonMessages);
  return async (result) => {
    if (result.status === 'picked') return result.value;
    const explanation = {
      ...messages.permissions[permission],
      confirmLabel: messages.openSystemSettings,
      cancelLabel: messages.notNow,
    };
    if (result.status === 'denied' && (await askConfirmation(explanation))) {
      await runWithErrorCode('linkFailed', () => device.openSystemSettings());
    }
    return undefined;
  };
}

/**
 * Returns a function that opens the photo library. Android may destroy the activity meanwhile;
 * the selection then reaches `onImages` when a picker with the same `pickerId` next mounts.
 */
export function useImagePicker(
  pickerId: string,
  onImages: (images: PickedImage[]) => Promise<void>,
): (maxCount: number) => Promise<void> {
  const { imageLibrary, flags } = useServices();
  const handleResult = usePickResultHandler('photos');
  const reportError = useErrorReporter();

  const deliverPendingImages = useEffectEvent(async () => {
    if ((await flags.getFlag('lastImagePickerId')) === pickerId) {
      await onImages(await imageLibrary.takePendingImages());
    }
  });
  useEffect(() => void deliverPendingImages().catch(reportError), [reportError]);

  return async (maxCount) => {
    await flags.setFlag('lastImagePickerId', pickerId);
    const images = await handleResult(
      await runWithErrorCode('imageFailed', () => imageLibrary.pickImages(maxCount)),
    );
    if (images) await onImages(images);
  };
}

export function useContactPicker(onContact: (contact: Party) => void): Action {
  const { device } = useServices();
  const country = useProfile().address.country;
  const handleResult = usePickResultHandler('contacts');
  return useAction(async () => {
    const contact = await handleResult(await runWithErrorCode('contactFailed', () => device.pickContact()));
    if (contact) {
      onContact({ ...contact, taxId: '', address: { ...createEmptyAddress(country), ...contact.address } });
    }
  });
}
