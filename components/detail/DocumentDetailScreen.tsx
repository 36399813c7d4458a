import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { ReminderSheet } from '@/components/payments/ReminderSheet';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/cards/Card';
import { MenuCard } from '@/components/ui/cards/MenuCard';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMessages } from '@/context/locale';
import { getNextStep } from '@/domain/documents/documentActions';
import { findPayableDocument } from '@/domain/documents/documentGroup';
import { useDetailActions } from '@/hooks/detail/useDetailActions';
import { useDocumentSharing } from '@/hooks/detail/useDocumentSharing';
import { openDocument, showDocumentInPlace } from '@/hooks/navigation';
import { useDocumentDetail } from '@/hooks/queries/useStoredData';
import { useRecordUntilClosed } from '@/hooks/useRecordUntilClosed';
import { useSheet } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { detailMessages } from '@/i18n/messages/detail';
import { termMessages } from '@/i18n/messages/terms';
import type { DocumentDetail } from '@/operations/documents/readDocument';
import { showMenu } from '@/store/dialogStore';

import { DocumentHeadline } from './DocumentHeadline';
import { PaymentInstructionsNotice } from './PaymentInstructionsNotice';
import { PaymentProgress } from './PaymentProgress';
import { PreviewCard } from './PreviewCard';

export function DocumentDetailScreen({ documentId }: { documentId: string }): ReactElement {
  const detail = useRecordUntilClosed(useDocumentDetail(documentId));
  return detail ? <DocumentDetailView detail={detail} /> : <MissingRecordScreen />;
}

function DocumentDetailView({ detail }: { detail: DocumentDetail }): ReactElement {
  const { document, group, payment } = detail;
  const common = useMessages(commonMessages);
  const terms = useMessages(termMessages);
  const messages = useMessages(detailMessages);
  const paymentSheet = useSheet();
  const reminderSheet = useSheet();
  const actions = useDetailActions(detail, {
    openPaymentSheet: paymentSheet.open,
    openReminderSheet: reminderSheet.open,
  });
  const shareAction = useDocumentSharing(document);

  const nextStep = getNextStep(document, group);
  const primaryAction = nextStep !== 'share' && actions[nextStep];
  const tileActions = [actions.sign, actions.edit, actions.duplicate, actions.reissue].filter(
    (action) => action !== false,
  );
  const rowActions = [
    actions.showPaymentCode,
    actions.approve,
    actions.convertToInvoice,
    actions.recordPayment,
    actions.remind,
  ].filter((action) => action !== false);
  const secondaryActions = rowActions.filter((action) => action !== primaryAction);
  const linkedEntries = group.filter(({ id }) => id !== document.id);
  const title = `${terms.types[document.type]} ${document.number}`;

  const footer = (
    <ButtonRow>
      <Button
        isWide={!primaryAction}
        variant={primaryAction ? 'secondary' : 'primary'}
        icon="share-outline"
        label={common.share}
        isBusy={shareAction.isRunning}
        onPress={shareAction.run}
      />
      {primaryAction && <Button isWide label={primaryAction.label} onPress={primaryAction.onPress} />}
    </ButtonRow>
  );

  function showAllActions(): void {
    showMenu(title, [
      ...rowActions.map(({ hint, ...action }) => action),
      actions.changeStatus,
      actions.delete,
    ]);
  }

  return (
    <Screen>
      <StackHeader
        title={title}
        action={<IconButton label={common.moreActions} icon="ellipsis-horizontal" onPress={showAllActions} />}
      />
      <ScreenBody key={document.id} footer={footer}>
        <DocumentHeadline
          detail={detail}
          onChangeStatus={actions.changeStatus ? actions.changeStatus.onPress : undefined}
        />
        {document.replacedAt !== null && <ReplacedNotice detail={detail} />}
        {findPayableDocument(group)?.id === document.id && payment.amountPaidCents > 0 && (
          <PaymentProgress detail={detail} />
        )}
        <PreviewCard printable={detail} onPress={() => router.navigate(`/preview/${document.id}`)} />
        <ActionTiles actions={tileActions} />
        <PaymentInstructionsNotice detail={detail} />
        {secondaryActions.length > 0 && <MenuCard options={secondaryActions} />}
        {linkedEntries.length > 0 && (
          <>
            <SectionTitle title={messages.linkedDocuments} />
            <Card>
              {linkedEntries.map((entry) => (
                <DocumentRow key={entry.id} entry={entry} showsDescription />
              ))}
            </Card>
          </>
        )}
      </ScreenBody>
      <PaymentSheet
        sheet={paymentSheet}
        request={{ document: { ...(findPayableDocument(group) ?? document), ...payment } }}
        onRecorded={showDocumentInPlace}
      />
      <ReminderSheet sheet={reminderSheet} detail={detail} />
    </Screen>
  );
}

function ReplacedNotice({ detail: { document, group } }: { detail: DocumentDetail }): ReactElement {
  const messages = useMessages(detailMessages);
  const replacement = group.find(({ reissueOf }) => reissueOf === document.id);
  const actions = replacement && [
    { label: messages.openDocument(replacement.number), onPress: () => openDocument(replacement.id) },
  ];
  return (
    <Notice tone="info" icon="swap-horizontal-outline" text={messages.replacedNotice} actions={actions} />
  );
}
