import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { profileFormSchema, type ProfileFormValues } from '@/domain/forms/partyForm';
import { extractParty } from '@/domain/parties/party';

import { useProfile } from '../queries/useStoredData';

export function useProfileForm(): UseFormReturn<ProfileFormValues> {
  const profile = useProfile();
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { ...extractParty(profile), currency: profile.currency },
  });
}
