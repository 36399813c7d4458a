import { serveExportedPreview } from '@/dev/server/exportedPreview';

export default async function startPreview() {
  const server = await serveExportedPreview();
  return () => void server.close();
}
