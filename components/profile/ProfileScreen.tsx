import type { ReactElement } from 'react';

import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { partyMessages } from '@/i18n/messages/party';
import { updateProfile } from '@/operations/profile';

import { ProfileFields } from './ProfileFields';

export function ProfileScreen(): ReactElement {
  const services = useServices();
  const messages = useMessages(partyMessages);
  const form = useProfileForm();
  return (
    <FormScreen
      title={messages.profileTitle}
      form={form}
      onSave={(values) => updateProfile(services, values)}
    >
      <ProfileFields />
    </FormScreen>
  );
}
