import { useServices } from '@/context/services';
import { AppError } from '@/domain/errors';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { importPhoto } from '@/operations/images';

import { useAction, type Action } from '../useAction';
import { useImagePicker } from '../usePickers';

import { useDraftField, useEditorStore } from './useEditorState';

export function usePhotoPicker(): Action {
  const services = useServices();
  const store = useEditorStore();
  const [documentId] = useDraftField('id');

  const countPhotos = (): number => store.getState().draft.photos.length;

  function assertBelowPhotoLimit(): void {
    if (countPhotos() >= MAX_PHOTO_COUNT) {
      throw new AppError('tooManyPhotos', `document already has ${countPhotos()} photos`);
    }
  }

  // Each photo is added as soon as it is stored, so a later failure keeps the earlier ones.
  const pickImages = useImagePicker(documentId, async (images) => {
    for (const image of images) {
      // Some Android pickers ignore the selection limit.
      assertBelowPhotoLimit();
      const path = await importPhoto(services, image);
      const { draft, updateDraft } = store.getState();
      updateDraft({ photos: [...draft.photos, { path, caption: '' }] });
    }
  });

  return useAction(async () => {
    assertBelowPhotoLimit();
    await pickImages(MAX_PHOTO_COUNT - countPhotos());
  });
}
