import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { FormField } from '@/components/ui/fields/FormField';
import { Hint } from '@/components/ui/Hint';
import { IconTile } from '@/components/ui/IconTile';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useLocale, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { DOCUMENT_TYPES, type DocumentType } from '@/domain/documents/document';
import {
  findUnusedSeq,
  formatDocumentNumber,
  type NumberingSetting,
  type UsedSeries,
} from '@/domain/documents/numbering';
import { createNumberingFormSchema, type NumberingFormValues } from '@/domain/forms/numberingForm';
import { getNumberRule, parseNumberInput, type NumberRule } from '@/domain/forms/numberInput';
import { settingsMessages } from '@/i18n/messages/settings';
import { termMessages } from '@/i18n/messages/terms';
import { updateNumbering } from '@/operations/numbering';
import { TYPE_ICONS } from '@/theme/icons';

export function NumberingScreen(): ReactElement {
  const services = useServices();
  const { repository } = services;
  const messages = useMessages(settingsMessages);
  const seqRule = getNumberRule('seq', useLocale().decimalSeparator);
  const [usedSeries] = useState(() => repository.listUsedSeries());

  function readValues(type: DocumentType): NumberingFormValues[DocumentType] {
    const setting = repository.getNumberingSetting(type);
    return { prefix: setting.prefix, nextSeq: String(findUnusedSeq(setting, usedSeries)) };
  }

  const form = useForm<NumberingFormValues, unknown, NumberingSetting[]>({
    resolver: zodResolver(createNumberingFormSchema(usedSeries, seqRule)),
    defaultValues: {
      quote: readValues('quote'),
      invoice: readValues('invoice'),
      receipt: readValues('receipt'),
    },
  });

  return (
    <FormScreen
      title={messages.numbering}
      form={form}
      onSave={(settings) => updateNumbering(services, settings)}
    >
      <Hint text={messages.numberingHint} />
      {DOCUMENT_TYPES.map((type) => (
        <NumberingFields key={type} type={type} seqRule={seqRule} usedSeries={usedSeries} />
      ))}
    </FormScreen>
  );
}

function NumberingFields({
  type,
  seqRule,
  usedSeries,
}: {
  type: DocumentType;
  seqRule: NumberRule;
  usedSeries: UsedSeries[];
}): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(settingsMessages);
  const values = useWatch<NumberingFormValues, DocumentType>({ name: type });

  function describeNextNumber(): string {
    const prefix = values.prefix.trimStart();
    const typedSeq = parseNumberInput(values.nextSeq, seqRule).value;
    const unusedSeq = findUnusedSeq({ type, prefix, nextSeq: typedSeq ?? 1 }, usedSeries);
    const number = formatDocumentNumber(prefix, unusedSeq);
    return unusedSeq === typedSeq ? messages.nextExample(number) : messages.lowestFree(number);
  }

  return (
    <Card>
      <View>
        <ListRow
          title={terms.pluralTypes[type]}
          subtitle={describeNextNumber()}
          isTitleBold
          leading={<IconTile {...TYPE_ICONS[type]} />}
        />
        <View className="px-3.5 pb-3.5">
          <FieldRow>
            <FormField
              name={`${type}.prefix`}
              limit="prefix"
              label={messages.prefix}
              aria-label={`${terms.types[type]}, ${messages.prefix}`}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormField
              name={`${type}.nextSeq`}
              label={messages.nextNumber}
              aria-label={`${terms.types[type]}, ${messages.nextNumber}`}
              rule={seqRule}
              returnKeyType="done"
            />
          </FieldRow>
        </View>
      </View>
    </Card>
  );
}
