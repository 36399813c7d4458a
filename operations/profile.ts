import { parseInput } from '@/domain/fieldSchemas';
import { businessProfileSchema, type BusinessProfile } from '@/domain/parties/party';

import { getTimestamp } from './clock';
import { commitChange } from './commitChange';
import { deleteUnreferencedImages } from './fileCleanup';
import type { Services } from './services';

export function updateProfile(
  services: Services,
  change: Partial<Omit<BusinessProfile, 'id' | 'updatedAt'>>,
): void {
  const { repository } = services;
  const previousProfile = repository.getProfile();
  const profile = parseInput(businessProfileSchema, {
    ...previousProfile,
    ...change,
    updatedAt: getTimestamp(services),
  });
  commitChange(services, () => repository.saveProfile(profile));
  deleteUnreferencedImages(services, [previousProfile.logoPath, previousProfile.signaturePath]);
}

/** A business name also counts, because the flag is stored apart from the database and may be lost. */
export async function isOnboardingDone({ repository, flags }: Services): Promise<boolean> {
  return repository.getProfile().name !== '' || (await flags.getFlag('onboardingDone')) !== null;
}
