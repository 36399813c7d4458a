import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { IconTile } from '@/components/ui/IconTile';
import { StoredImage } from '@/components/ui/StoredImage';
import { useMessages } from '@/context/locale';
import { openSignaturePad } from '@/hooks/navigation';
import { useProfile } from '@/hooks/queries/useStoredData';
import { partyMessages } from '@/i18n/messages/party';
import { settingsMessages } from '@/i18n/messages/settings';
import { signatureMessages } from '@/i18n/messages/signature';

import { SettingsRow } from './SettingsRow';

const LOGO_SIZE = 52;

export function ProfileCard(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { onboardingTitle } = useMessages(partyMessages);
  const { savedSignature } = useMessages(signatureMessages);
  const { name, logoPath, signaturePath } = useProfile();
  const logo = logoPath ? (
    <StoredImage path={logoPath} width={LOGO_SIZE} height={LOGO_SIZE} />
  ) : (
    <IconTile icon="storefront" size={LOGO_SIZE} />
  );
  return (
    <Card>
      <ListRow
        title={name || onboardingTitle}
        subtitle={messages.profileHint}
        isTitleBold
        leading={logo}
        onPress={() => router.navigate('/settings/profile')}
      />
      <SettingsRow
        icon="create"
        title={savedSignature}
        value={signaturePath ? messages.added : undefined}
        action={() => openSignaturePad('profile')}
      />
    </Card>
  );
}
