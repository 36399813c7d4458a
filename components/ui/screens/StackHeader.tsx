import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { navigateBack } from '@/hooks/navigation';
import { commonMessages } from '@/i18n/messages/common';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a close button in place of the back button. */
  isClosable?: boolean;
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, isClosable = false, action }: StackHeaderProps): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton
        label={isClosable ? messages.close : messages.back}
        icon={isClosable ? 'close' : 'chevron-back'}
        onPress={navigateBack}
      />
      <View className="flex-1">
        <Text role="heading" size="header" weight="bold" className="text-center">
          {title}
        </Text>
        {subtitle ? (
          <Caption size="chip" className="text-center">
            {subtitle}
          </Caption>
        ) : null}
      </View>
      <View className="w-12">{action}</View>
    </View>
  );
}
