import type { Server } from 'node:http';

import sirv from 'sirv';

import { runExpo } from './expoCli';
import { LOOPBACK_HOST, startPrintServer } from './printServer';

const PORT = Number(process.env.EXPORTED_PREVIEW_PORT ?? 8093);
export const EXPORTED_PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORT}`;

/** Builds the preview into dev/dist and serves it, for the end-to-end tests, the screenshots and the benchmark. */
export function serveExportedPreview(): Promise<Server> {
  if (!process.env.SKIP_PREVIEW_EXPORT) runExpo(['export', 'dev', '--platform', 'web']);
  return startPrintServer(PORT, sirv('dev/dist', { single: true, dev: true }));
}
