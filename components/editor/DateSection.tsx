import { memo, type ReactElement } from 'react';

import { DateField } from '@/components/ui/fields/DateField';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { useMessages } from '@/context/locale';
import { moveIssueDate } from '@/domain/forms/editorDraft';
import { useDraftField, useEditorState, useEditorStore } from '@/hooks/editor/useEditorState';
import { termMessages } from '@/i18n/messages/terms';

const SECOND_DATE_FIELDS = { quote: 'validUntil', invoice: 'dueDate', receipt: 'paidDate' } as const;

export const DateSection = memo(function DateSection(): ReactElement {
  const store = useEditorStore();
  const terms = useMessages(termMessages);
  const [type] = useDraftField('type');
  const [issueDate] = useDraftField('issueDate');
  const secondField = SECOND_DATE_FIELDS[type];
  const [secondDate, setSecondDate] = useDraftField(secondField);
  const errorCode = useEditorState(({ errors }) => errors[secondField]);

  function changeIssueDate(date: string): void {
    const { draft, updateDraft } = store.getState();
    updateDraft(moveIssueDate(draft, date));
  }

  return (
    <FieldRow>
      <DateField label={terms.issueDate} value={issueDate} onChange={changeIssueDate} />
      <DateField
        label={terms[secondField]}
        value={secondDate}
        errorCode={errorCode}
        onChange={setSecondDate}
      />
    </FieldRow>
  );
});
