import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/cards/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter, useMessages } from '@/context/locale';
import type { BackupHeader } from '@/domain/backup/backupFormat';
import { convertTimestampToDate } from '@/domain/calendarDate';
import { useQuery } from '@/hooks/queries/useQuery';
import { useProfile } from '@/hooks/queries/useStoredData';
import { backupMessages } from '@/i18n/messages/backup';
import { countStoredRecords } from '@/operations/backup/exportBackup';

import { RecordCountCard } from './RecordCountCard';

/** Shows what the backup holds and what it will replace. */
export function RestoreReview({
  header,
  onConfirm,
}: {
  header: BackupHeader;
  onConfirm: () => void;
}): ReactElement {
  const messages = useMessages(backupMessages);
  const { formatDate } = useFormatter();
  const storedCounts = useQuery(countStoredRecords);
  const storedName = useProfile().name;
  const hasStoredData = storedName !== '' || Object.values(storedCounts).some((count) => count > 0);

  return (
    <ScreenBody footer={<Button label={messages.restore} onPress={onConfirm} />}>
      <SectionTitle title={messages.inBackup} />
      <RecordCountCard counts={header.counts}>
        <ListRow
          title={header.profile.name || messages.backup}
          isTitleBold
          value={formatDate(convertTimestampToDate(header.exportedAt))}
        />
      </RecordCountCard>
      {hasStoredData && (
        <>
          <SectionTitle title={messages.onPhone} />
          <RecordCountCard counts={storedCounts}>
            {storedName !== '' && <ListRow title={storedName} isTitleBold />}
          </RecordCountCard>
          <Notice tone="warning" icon="warning-outline" text={messages.replaceWarning} />
        </>
      )}
    </ScreenBody>
  );
}
