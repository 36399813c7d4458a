/** Where a drawn signature goes: an open editor, a stored document, a quote's approval or the profile. */
export const SIGNATURE_TARGETS = ['editor', 'document', 'approval', 'profile'] as const;
export type SignatureTarget = (typeof SIGNATURE_TARGETS)[number];
