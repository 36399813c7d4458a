import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { usePalette } from '@/context/theme';
import { useLogoPicker } from '@/hooks/profile/useLogoPicker';
import { useProfile } from '@/hooks/queries/useStoredData';
import { useAction } from '@/hooks/useAction';
import { partyMessages } from '@/i18n/messages/party';
import { updateProfile } from '@/operations/profile';

const LOGO_SIZE = 72;

/** A change of logo is saved at once, apart from the enclosing form. */
export function LogoField(): ReactElement {
  const services = useServices();
  const messages = useMessages(partyMessages);
  const { logoPath } = useProfile();
  const palette = usePalette();
  const pickLogo = useLogoPicker();
  const removeLogo = useAction(() => updateProfile(services, { logoPath: null }));
  const label = logoPath ? messages.changeLogo : messages.addLogo;

  return (
    <View className="flex-row items-center py-2">
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => pickLogo.run()}
        className="flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        {logoPath && !pickLogo.isRunning ? (
          <StoredImage path={logoPath} width={LOGO_SIZE} height={LOGO_SIZE} />
        ) : (
          <View
            className="items-center justify-center rounded-card border border-dashed border-link"
            style={{ width: LOGO_SIZE, height: LOGO_SIZE }}
          >
            {pickLogo.isRunning ? (
              <ActivityIndicator color={palette.link} />
            ) : (
              <Icon name="image-outline" size={28} color="link" />
            )}
          </View>
        )}
        <View className="flex-1">
          <Text weight="semibold" color="link">
            {label}
          </Text>
          <Caption>{messages.logoHint}</Caption>
        </View>
      </Pressable>
      {logoPath && (
        <IconButton
          label={messages.removeLogo}
          icon="trash-outline"
          color="textMuted"
          onPress={removeLogo.run}
        />
      )}
    </View>
  );
}
