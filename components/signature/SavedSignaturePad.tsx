import type { ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { IconButton } from '@/components/ui/IconButton';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { useProfile } from '@/hooks/queries/useStoredData';
import { useAction } from '@/hooks/useAction';
import { signatureMessages } from '@/i18n/messages/signature';
import { updateProfile } from '@/operations/profile';

import { SignaturePad } from './SignaturePad';

export function SavedSignaturePad(): ReactElement {
  const services = useServices();
  const messages = useMessages(signatureMessages);
  const profile = useProfile();
  const removeSignature = useAction(() => updateProfile(services, { signaturePath: null }));
  return (
    <SignaturePad
      title={messages.savedSignature}
      signerName={profile.name}
      onAccept={(signaturePath) => updateProfile(services, { signaturePath })}
    >
      {profile.signaturePath ? (
        <Card>
          <ListRow
            title={messages.currentSignature}
            leading={<StoredImage path={profile.signaturePath} width={104} height={48} />}
            trailing={
              <IconButton
                icon="trash-outline"
                color="danger"
                label={messages.removeSignature}
                onPress={removeSignature.run}
              />
            }
          />
        </Card>
      ) : (
        <Text color="textMuted" className="text-center">
          {messages.savedSignatureHint}
        </Text>
      )}
    </SignaturePad>
  );
}
