import type { StatusLabel } from '@/domain/documents/status';

/** Names a pair of palette colors: `info` for the text or icon, on `infoFill`. */
export type Tone = 'success' | 'info' | 'warning' | 'danger' | 'neutral';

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
