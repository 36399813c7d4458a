import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { TextField } from '@/components/ui/fields/TextField';
import { Icon } from '@/components/ui/Icon';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { usePalette } from '@/context/theme';
import { createJobDetails } from '@/domain/documents/documentContent';
import { useDraftField, useEditorState } from '@/hooks/editor/useEditorState';
import { usePhotoPicker } from '@/hooks/editor/usePhotoPicker';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

import { JobDetailsFields } from './JobDetailsFields';
import { PhotoFields } from './PhotoFields';
import { SignatureRow } from './SignatureRow';

/** Signature, notes, job details and photos. Each is one row until it is used. */
export const OptionalSections = memo(function OptionalSections(): ReactElement {
  const { repository } = useServices();
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const hasNotes = useEditorState(({ draft }) => draft.notes !== '');
  const hasJobDetails = useEditorState(({ draft }) => draft.jobDetails !== null);
  const updateDraft = useEditorState((state) => state.updateDraft);
  const [areNotesShown, setAreNotesShown] = useState(hasNotes);
  const addPhotos = usePhotoPicker();
  const palette = usePalette();

  const addJobDetails = (): void =>
    updateDraft({
      jobDetails: createJobDetails(repository.getProfile().address.country, repository.getSettings()),
    });

  return (
    <>
      {areNotesShown && <NotesField />}
      <JobDetailsFields />
      <Card>
        <SignatureRow />
        {!areNotesShown && (
          <ListRow
            title={terms.notes}
            leading={<Icon name="chatbox-outline" />}
            actionLabel={common.add}
            onPress={() => setAreNotesShown(true)}
          />
        )}
        {!hasJobDetails && (
          <ListRow
            title={messages.jobDetails}
            leading={<Icon name="construct-outline" />}
            actionLabel={common.add}
            onPress={addJobDetails}
          />
        )}
        <ListRow
          title={terms.photos}
          leading={
            addPhotos.isRunning ? <ActivityIndicator color={palette.link} /> : <Icon name="images-outline" />
          }
          actionLabel={common.add}
          onPress={addPhotos.run}
        />
      </Card>
      <PhotoFields />
    </>
  );
});

function NotesField(): ReactElement {
  const terms = useMessages(termMessages);
  const [notes, setNotes] = useDraftField('notes');
  return (
    <TextField
      multiline
      autoFocus={notes === ''}
      limit="notes"
      label={terms.notes}
      value={notes}
      onChangeText={setNotes}
    />
  );
}
