import { z } from 'zod/v3';

import { prefixSchema } from '../fieldSchemas';
import type { Language } from '../locale';

import { DOCUMENT_TYPES, type DocumentRecord, type DocumentType } from './document';

const MIN_SEQ_DIGITS = 4;

const seriesSchema = z.object({ type: z.enum(DOCUMENT_TYPES), prefix: prefixSchema });
const seqSchema = z.number().int().positive('seqOutOfRange').safe();

export const numberingSettingSchema = seriesSchema.extend({ nextSeq: seqSchema });
export type NumberingSetting = z.infer<typeof numberingSettingSchema>;

/** The highest `seq` ever used with a type and prefix. It survives deletes, so no number is reused. */
export const usedSeriesSchema = seriesSchema.extend({ highestSeq: seqSchema });
export type UsedSeries = z.infer<typeof usedSeriesSchema>;

export const DEFAULT_PREFIXES: Record<Language, Record<DocumentType, string>> = {
  en: { quote: 'QUO-', invoice: 'INV-', receipt: 'REC-' },
  'pt-BR': { quote: 'ORC-', invoice: 'FAT-', receipt: 'REC-' },
  es: { quote: 'PRE-', invoice: 'FAC-', receipt: 'REC-' },
};

export function formatDocumentNumber(prefix: string, seq: number): string {
  return prefix + String(seq).padStart(MIN_SEQ_DIGITS, '0');
}

export function extractPrefix({ number, seq }: Pick<DocumentRecord, 'number' | 'seq'>): string {
  return number.slice(0, -formatDocumentNumber('', seq).length);
}

/** Returns `nextSeq`, or the first higher value whose number no series has reached. */
export function findUnusedSeq({ type, prefix, nextSeq }: NumberingSetting, usedSeries: UsedSeries[]): number {
  const seriesOfType = usedSeries.filter((series) => series.type === type);
  let seq = nextSeq;
  for (;;) {
    const number = formatDocumentNumber(prefix, seq);
    const skipCount = Math.max(0, ...seriesOfType.map((series) => countUsedNumbersFrom(number, series)));
    if (skipCount === 0) return seq;
    seq += skipCount;
  }
}

/** Compares whole numbers, because prefix "2027" with seq 1 and no prefix with seq 20270001 are the same. */
function countUsedNumbersFrom(number: string, { prefix, highestSeq }: UsedSeries): number {
  const seqText = number.slice(prefix.length);
  const isInSeries = /^\d+$/.test(seqText) && formatDocumentNumber(prefix, Number(seqText)) === number;
  return isInSeries ? highestSeq - Number(seqText) + 1 : 0;
}

export function mergeUsedSeries(usedSeries: UsedSeries[]): UsedSeries[] {
  const seriesByKey = new Map<string, UsedSeries>();
  for (const series of usedSeries) {
    const key = `${series.type}:${series.prefix}`;
    if (series.highestSeq > (seriesByKey.get(key)?.highestSeq ?? 0)) seriesByKey.set(key, series);
  }
  return [...seriesByKey.values()];
}
