import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionTiles } from '@/components/ui/ActionTiles';
import { Avatar } from '@/components/ui/Avatar';
import { Caption } from '@/components/ui/Caption';
import { Text } from '@/components/ui/Text';
import { useLocale, useMessages } from '@/context/locale';
import { buildCallUrl, buildEmailUrl, buildWhatsAppUrl } from '@/domain/parties/contactUrls';
import type { Client } from '@/domain/parties/party';
import { useUrlOpener } from '@/hooks/useUrlOpener';
import { formatAddressLine } from '@/i18n/address';
import { clientMessages } from '@/i18n/messages/clients';
import { commonMessages } from '@/i18n/messages/common';
import { partyMessages } from '@/i18n/messages/party';

export function ClientContactHeader({ client }: { client: Client }): ReactElement {
  const { id, name, phone, email, address } = client;
  const common = useMessages(commonMessages);
  const messages = useMessages(clientMessages);
  const emailLabel = useMessages(partyMessages).email;
  const openUrl = useUrlOpener();
  const detailLines = [
    formatAddressLine(address, useLocale()),
    [phone, email].filter(Boolean).join(' · '),
  ].filter(Boolean);

  return (
    <>
      <View className="items-center gap-0.5 pt-1">
        <Avatar name={name} isLarge />
        <Text role="heading" size="title" weight="bold" className="max-w-full pt-2 text-center">
          {name}
        </Text>
        {detailLines.map((line) => (
          <Caption key={line} selectable className="max-w-full text-center">
            {line}
          </Caption>
        ))}
      </View>
      <ActionTiles
        actions={[
          {
            label: messages.call,
            icon: 'call-outline',
            isDisabled: phone === '',
            onPress: () => openUrl(buildCallUrl(phone)),
          },
          {
            label: 'WhatsApp',
            icon: 'logo-whatsapp',
            isDisabled: phone === '',
            onPress: () => openUrl(buildWhatsAppUrl(phone, address.country)),
          },
          {
            label: emailLabel,
            icon: 'mail-outline',
            isDisabled: email === '',
            onPress: () => openUrl(buildEmailUrl(email)),
          },
          {
            label: common.edit,
            icon: 'pencil-outline',
            onPress: () => router.navigate({ pathname: '/client-editor', params: { id } }),
          },
        ]}
      />
    </>
  );
}
