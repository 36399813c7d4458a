import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/ui/fields/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { StoredImage } from '@/components/ui/StoredImage';
import { useMessages } from '@/context/locale';
import { useDraftField } from '@/hooks/editor/useEditorState';
import { editorMessages } from '@/i18n/messages/editor';

export function PhotoFields(): ReactElement[] {
  const messages = useMessages(editorMessages);
  const [photos, setPhotos] = useDraftField('photos');

  return photos.map((photo, index) => (
    <View key={photo.path} className="flex-row gap-3">
      <StoredImage path={photo.path} width={72} height={58} resizeMode="cover" />
      <View className="flex-1">
        <TextField
          label={messages.photoCaption(index + 1)}
          value={photo.caption}
          returnKeyType="done"
          onChangeText={(caption) =>
            setPhotos(photos.map((other) => (other === photo ? { ...photo, caption } : other)))
          }
          trailing={
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={messages.removePhoto(index + 1)}
              onPress={() => setPhotos(photos.filter((other) => other !== photo))}
            />
          }
        />
      </View>
    </View>
  ));
}
