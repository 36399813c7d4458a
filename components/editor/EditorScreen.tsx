import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PaymentMethodField } from '@/components/payments/PaymentMethodField';
import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { DocumentField } from '@/domain/documents/documentInput';
import { useEditorExit } from '@/hooks/editor/useEditorExit';
import { useEditorRecovery } from '@/hooks/editor/useEditorRecovery';
import { EditorStoreContext, useDraftField, useEditorState } from '@/hooks/editor/useEditorState';
import { useFieldScrolling } from '@/hooks/editor/useFieldScrolling';
import { useNextNumber } from '@/hooks/queries/useStoredData';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';
import { loadEditorSession, type EditorTarget } from '@/operations/documents/editorSession';
import { createEditorStore } from '@/store/editorStore';

import { ClientSection } from './ClientSection';
import { DateSection } from './DateSection';
import { EditorFooter } from './EditorFooter';
import { ItemSection } from './ItemSection';
import { OpenInvoiceNotices } from './OpenInvoiceNotices';
import { OptionalSections } from './OptionalSections';
import { SimpleReceiptSection } from './SimpleReceiptSection';
import { TotalsSection } from './TotalsSection';

export function EditorScreen({
  target,
  isFromDetail,
}: {
  target: EditorTarget;
  isFromDetail: boolean;
}): ReactElement {
  const services = useServices();
  const [store] = useState(() => {
    const session = loadEditorSession(services, target);
    return session && createEditorStore(session);
  });
  if (!store) return <MissingRecordScreen />;
  return (
    <EditorStoreContext value={store}>
      <EditorForm isFromDetail={isFromDetail} />
    </EditorStoreContext>
  );
}

/** Its sections are memoized and read the store themselves, so a keystroke re-renders only its own. */
function EditorForm({ isFromDetail }: { isFromDetail: boolean }): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const [type] = useDraftField('type');
  const [isSimpleReceipt, setIsSimpleReceipt] = useDraftField('isSimpleReceipt');
  const storedNumber = useEditorState((state) => state.storedDocument?.number);
  const nextNumber = useNextNumber(type);
  const { scrollRef, contentRef, registerSection, scrollToField } = useFieldScrolling();
  const { saveAndExit, replaceWithDocument } = useEditorExit({ isFromDetail, onInvalidField: scrollToField });
  useEditorRecovery();

  const renderSection = (fields: DocumentField[], content: ReactNode): ReactElement => (
    <View ref={registerSection(fields)} collapsable={false} className="gap-3">
      {content}
    </View>
  );
  const modeOptions = [
    { value: true, label: messages.simpleMode },
    { value: false, label: messages.itemMode },
  ];

  return (
    <Screen>
      <StackHeader
        isClosable
        title={storedNumber ? messages.editTitle[type] : terms.newDocument[type]}
        subtitle={storedNumber ?? nextNumber}
      />
      <ScreenBody
        scrollRef={scrollRef}
        contentRef={contentRef}
        footer={<EditorFooter onSave={saveAndExit} />}
      >
        {renderSection(['client'], <ClientSection />)}
        {type === 'receipt' && !storedNumber && (
          <OpenInvoiceNotices onPaymentRecorded={replaceWithDocument} />
        )}
        {renderSection(['issueDate', 'validUntil', 'dueDate'], <DateSection />)}
        {type === 'receipt' && (
          <SegmentedControl options={modeOptions} value={isSimpleReceipt} onChange={setIsSimpleReceipt} />
        )}
        {renderSection(
          ['items', 'simpleReceipt', 'total'],
          isSimpleReceipt ? <SimpleReceiptSection /> : <ItemSection />,
        )}
        {!isSimpleReceipt && renderSection(['discountValue'], <TotalsSection />)}
        <DraftPaymentMethodField />
        {renderSection(['notes', 'jobDetails', 'photos'], <OptionalSections />)}
      </ScreenBody>
    </Screen>
  );
}

function DraftPaymentMethodField(): ReactElement | null {
  const [currency] = useDraftField('currency');
  const [paymentMethod, setPaymentMethod] = useDraftField('paymentMethod');
  return (
    paymentMethod && (
      <PaymentMethodField currency={currency} value={paymentMethod} onChange={setPaymentMethod} />
    )
  );
}
