import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import { useServices } from '@/context/services';
import type { ProfileFormValues } from '@/domain/forms/partyForm';
import { importLogo } from '@/operations/images';
import { updateProfile } from '@/operations/profile';

import { useAction, type Action } from '../useAction';
import { useImagePicker } from '../usePickers';

/** Picks and saves the logo. The enclosing form is stored meanwhile, because Android may end the app. */
export function useLogoPicker(): Action {
  const services = useServices();
  const { flags, logError } = services;
  const { getValues, reset } = useFormContext<ProfileFormValues>();
  const pickImages = useImagePicker('logo', async ([image]) => {
    if (image) updateProfile(services, { logoPath: await importLogo(services, image) });
  });

  useEffect(() => {
    async function restoreForm(): Promise<void> {
      const storedJson = await flags.getFlag('profileFormDraft');
      if (storedJson === null) return;
      // The action below wrote this from getValues(); it is unvalidated input, as the form holds it.
      reset(JSON.parse(storedJson) as ProfileFormValues, { keepDefaultValues: true });
      await flags.removeFlag('profileFormDraft');
    }
    restoreForm().catch(logError);
  }, [flags, logError, reset]);

  return useAction(async () => {
    await flags.setFlag('profileFormDraft', JSON.stringify(getValues()));
    try {
      await pickImages(1);
    } finally {
      await flags.removeFlag('profileFormDraft');
    }
  });
}
