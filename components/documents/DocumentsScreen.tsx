import { useFocusEffect } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/cards/MenuCard';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/fields/SearchField';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { TabHeader } from '@/components/ui/screens/TabHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { OptionSheet } from '@/components/ui/sheets/OptionSheet';
import { useLocale, useMessages } from '@/context/locale';
import { DOCUMENT_TYPES } from '@/domain/documents/document';
import { listStatusFilters } from '@/domain/documents/documentFilter';
import { useQuery } from '@/hooks/queries/useQuery';
import { useNewDocumentMenu } from '@/hooks/useNewDocumentMenu';
import { useQuoteExpiry } from '@/hooks/useQuoteExpiry';
import { useSheet } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import { getStatusName } from '@/i18n/statusName';
import { hasAnyDocument } from '@/operations/documents/readDocument';
import {
  clearFilters,
  setSearchFilter,
  setStatusFilter,
  setTypeFilter,
  useDocumentFilterStore,
} from '@/store/documentFilterStore';
import { FLOATING_BUTTON_CLEARANCE, TAB_BAR_CLEARANCE } from '@/theme/layout';

import { BackupReminder } from './BackupReminder';
import { DocumentList } from './DocumentList';
import { ReceivablesBanner } from './ReceivablesBanner';
import { RecoveryNotices } from './RecoveryNotices';

export function DocumentsScreen(): ReactElement {
  useFocusEffect(useQuoteExpiry());
  return <Screen>{useQuery(hasAnyDocument) ? <FilteredDocuments /> : <FirstDocumentPrompt />}</Screen>;
}

function FirstDocumentPrompt(): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(documentListMessages);
  const { options } = useNewDocumentMenu();
  // A filter left over from deleted documents would hide the first new one.
  useEffect(clearFilters, []);
  return (
    <>
      <TabHeader title={common.tabs.documents} />
      <ScreenBody hasTabBar>
        <RecoveryNotices />
        <EmptyState title={messages.emptyTitle} hint={messages.emptyHint}>
          <MenuCard options={options} />
        </EmptyState>
      </ScreenBody>
    </>
  );
}

function FilteredDocuments(): ReactElement {
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(documentListMessages);
  const filter = useDocumentFilterStore();
  const statusSheet = useSheet();
  const { openMenu } = useNewDocumentMenu();
  const { language } = useLocale();
  const { type, status, searchText } = filter;
  const isSearching = searchText !== undefined;
  const typeOptions = [
    { value: undefined, label: messages.all },
    ...DOCUMENT_TYPES.map((value) => ({ value, label: terms.pluralTypes[value] })),
  ];
  const statusOptions = [
    { value: undefined, label: messages.anyStatus },
    ...listStatusFilters(type).map((value) => ({ value, label: getStatusName(value, type, language) })),
  ];

  const header = (
    <>
      {!isSearching && (
        <>
          <RecoveryNotices />
          <BackupReminder />
          <ReceivablesBanner />
        </>
      )}
      <SegmentedControl options={typeOptions} value={type} onChange={setTypeFilter} />
      {status && (
        <ChipRow>
          <Chip
            isChecked
            icon="close"
            label={getStatusName(status, type, language)}
            onPress={() => setStatusFilter(undefined)}
          />
        </ChipRow>
      )}
    </>
  );

  return (
    <>
      <TabHeader title={common.tabs.documents}>
        <IconButton
          label={isSearching ? messages.closeSearch : common.search}
          icon={isSearching ? 'close' : 'search-outline'}
          onPress={() => setSearchFilter(isSearching ? undefined : '')}
        />
        <IconButton label={messages.filterByStatus} icon="options-outline" onPress={statusSheet.open} />
      </TabHeader>
      {isSearching && (
        <SearchField
          autoFocus
          label={messages.searchLabel}
          value={searchText}
          onChangeText={setSearchFilter}
        />
      )}
      <DocumentList
        filter={filter}
        header={header}
        bottomClearance={TAB_BAR_CLEARANCE + FLOATING_BUTTON_CLEARANCE}
        emptyState={
          <EmptyState icon="search-outline" title={common.noResults} hint={messages.noMatchHint}>
            <Button variant="secondary" label={messages.clearFilters} onPress={clearFilters} />
          </EmptyState>
        }
      />
      <FloatingButton label={messages.new} onPress={openMenu} />
      <OptionSheet
        sheet={statusSheet}
        title={messages.filterByStatus}
        options={statusOptions}
        value={status}
        onChange={setStatusFilter}
      />
    </>
  );
}
