import type iconGlyphs from '@/assets/fonts/iconGlyphs.json';
import type { DocumentType } from '@/domain/documents/document';

import type { Tone } from './tones';

/** The app ships a subset of Ionicons. After you use a new name, run `npm run icons`. */
export type IconName = keyof typeof iconGlyphs;

export const TYPE_ICONS: Record<DocumentType, { icon: IconName; tone: Tone }> = {
  quote: { icon: 'clipboard-outline', tone: 'warning' },
  invoice: { icon: 'document-text-outline', tone: 'info' },
  receipt: { icon: 'receipt-outline', tone: 'success' },
};
