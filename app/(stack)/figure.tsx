import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod/v3';

import { FigureScreen } from '@/components/documents/FigureScreen';
import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { FIGURES } from '@/domain/documents/documentFilter';
import { calendarDateSchema, currencySchema, idSchema } from '@/domain/fieldSchemas';

const paramsSchema = z
  .object({
    figure: z.enum(FIGURES),
    currency: currencySchema.optional(),
    clientId: idSchema.optional(),
    startDate: calendarDateSchema.optional(),
    endDate: calendarDateSchema.optional(),
  })
  .transform(({ startDate, endDate, ...filter }) =>
    startDate && endDate ? { ...filter, period: { startDate, endDate } } : filter,
  );

export default function FigureRoute(): ReactElement {
  const params = useLocalSearchParams();
  const [filter] = useState(() => paramsSchema.safeParse(params).data);
  return filter ? <FigureScreen filter={filter} /> : <MissingRecordScreen />;
}
