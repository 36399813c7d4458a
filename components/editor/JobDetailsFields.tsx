import type { ReactElement } from 'react';

import { AddressFields } from '@/components/party/AddressFields';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/fields/DateField';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { TextField } from '@/components/ui/fields/TextField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMessages } from '@/context/locale';
import type { JobDetails } from '@/domain/documents/document';
import { isAddressEmpty } from '@/domain/parties/party';
import { useDraftField, useEditorState } from '@/hooks/editor/useEditorState';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

export function JobDetailsFields(): ReactElement | null {
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const clientAddress = useEditorState((state) => state.draft.client?.address);
  const errorCode = useEditorState((state) => state.errors.jobDetails);
  const [jobDetails, setJobDetails] = useDraftField('jobDetails');
  if (!jobDetails) return null;

  const { address, startDate, endDate, paymentTerms, warranty } = jobDetails;
  const updateDetails = (change: Partial<JobDetails>): void => setJobDetails({ ...jobDetails, ...change });

  return (
    <>
      <SectionTitle title={messages.jobDetails} />
      <FieldRow>
        <DateField
          label={terms.startDate}
          value={startDate}
          onChange={(date) => updateDetails({ startDate: date })}
        />
        <DateField
          label={terms.endDate}
          value={endDate}
          errorCode={errorCode === 'endDateBeforeStartDate' ? errorCode : undefined}
          onChange={(date) => updateDetails({ endDate: date })}
        />
      </FieldRow>
      {(startDate ?? endDate) && (
        <ChipRow>
          <Chip
            icon="close"
            label={messages.clearDates}
            onPress={() => updateDetails({ startDate: null, endDate: null })}
          />
        </ChipRow>
      )}
      <TextField
        multiline
        limit="description"
        label={terms.paymentTerms}
        value={paymentTerms}
        onChangeText={(text) => updateDetails({ paymentTerms: text })}
      />
      <TextField
        multiline
        limit="description"
        label={terms.warranty}
        value={warranty}
        onChangeText={(text) => updateDetails({ warranty: text })}
      />
      <AddressFields
        title={terms.jobAddress}
        address={address}
        onChange={(newAddress) => updateDetails({ address: newAddress })}
      />
      {clientAddress && !isAddressEmpty(clientAddress) && isAddressEmpty(address) && (
        <ChipRow>
          <Chip
            icon="home-outline"
            label={messages.useClientAddress}
            onPress={() => updateDetails({ address: clientAddress })}
          />
        </ChipRow>
      )}
      <Button variant="link" label={messages.removeJobDetails} onPress={() => setJobDetails(null)} />
    </>
  );
}
