import { encodeQR } from 'qr';

/** Returns black modules on a transparent background. The EPC standard requires error correction level M. */
export function renderQrSvg(payload: string): string {
  return encodeQR(payload, 'svg', { ecc: 'medium', border: 4 });
}
