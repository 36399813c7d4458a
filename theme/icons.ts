import type iconGlyphs from '@/assets/fonts/iconGlyphs.json';
import type { DocumentType } from '@/domain/document';
import type { StatusLabel } from '@/domain/status';

/** The app ships a subset of Ionicons. After you use a new name, run `npm run icons`. */
export type IconName = keyof typeof iconGlyphs;

/** Names a pair of palette colors: `info` for the text or icon, on `infoFill`. */
export type Tone = 'success' | 'info' | 'warning' | 'danger' | 'neutral';

export const TYPE_ICONS: Record<DocumentType, { icon: IconName; tone: Tone }> = {
  quote: { icon: 'clipboard-outline', tone: 'warning' },
  invoice: { icon: 'document-text-outline', tone: 'info' },
  receipt: { icon: 'receipt-outline', tone: 'success' },
};

export const STATUS_TONES: Record<StatusLabel, Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  rejected: 'danger',
  expired: 'warning',
  paid: 'success',
  cancelled: 'neutral',
  issued: 'success',
  overdue: 'danger',
  partlyPaid: 'warning',
  replaced: 'neutral',
};
