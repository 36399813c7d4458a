import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { useErrorText } from '@/context/locale';
import type { ErrorCode } from '@/domain/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({ errorCode }: { errorCode: ErrorCode | undefined }): ReactElement | null {
  const text = useErrorText(errorCode);
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" size={17} color="danger" />
      <Caption role="alert" color="danger" className="flex-1">
        {text}
      </Caption>
    </View>
  );
}
