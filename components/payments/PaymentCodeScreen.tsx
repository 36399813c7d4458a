import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { runWithErrorCode } from '@/domain/errors';
import { buildPaymentRequest } from '@/domain/payments/paymentRequest';
import { useDocumentDetail } from '@/hooks/queries/useStoredData';
import { useAction } from '@/hooks/useAction';
import { paymentMessages } from '@/i18n/messages/payment';
import { termMessages } from '@/i18n/messages/terms';
import { showSuccess } from '@/store/toastStore';
import { renderQrSvg } from '@/templates/qrSvg';
import { PAPER_COLORS, SHADOWS } from '@/theme/colors';

/** The invoice's QR code, large enough for a client to scan from this phone. */
export function PaymentCodeScreen({ documentId }: { documentId: string }): ReactElement {
  const { device } = useServices();
  const terms = useMessages(termMessages);
  const messages = useMessages(paymentMessages);
  const detail = useDocumentDetail(documentId);
  const copyText = useAction(async (text: string) => {
    await runWithErrorCode('copyFailed', () => device.copyText(text));
    showSuccess(messages.copied);
  });

  const request = detail && buildPaymentRequest(detail);
  if (!detail || !request?.code) return <MissingRecordScreen />;
  const { document, issuer, payment } = detail;
  const { kind, payload } = request.code;
  // Banking apps accept a pasted Pix code, but not a pasted EPC one.
  const textToCopy = kind === 'pix' ? payload : request.iban;

  return (
    <Screen>
      <StackHeader
        isClosable
        title={messages.codeTitle}
        subtitle={`${terms.types.invoice} ${document.number}`}
      />
      <ScreenBody
        footer={
          <Button
            icon="copy-outline"
            label={messages.copyCode[kind]}
            onPress={() => copyText.run(textToCopy)}
          />
        }
      >
        <View className="items-center pb-2 pt-6">
          <Text weight="semibold" className="text-center">
            {issuer.name}
          </Text>
          <Amount
            size="tabTitle"
            weight="bold"
            amountCents={payment.balanceCents}
            currency={document.currency}
          />
        </View>
        <View
          accessible
          role="img"
          aria-label={messages.codeLabel}
          className="aspect-square w-full max-w-[420px] self-center rounded-sheet"
          style={{ backgroundColor: PAPER_COLORS.paper, boxShadow: SHADOWS.card }}
        >
          <SvgXml xml={renderQrSvg(payload)} width="100%" height="100%" />
        </View>
        <Text selectable color="textMuted" className="pt-2 text-center">
          {kind === 'pix' ? `${terms.pixKey}: ${request.pixKey}` : request.iban}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
