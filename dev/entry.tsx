import './preview.css';

import { AppRoot } from '@/components/root/AppRoot';
import type { PlatformServices } from '@/operations/services';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { injectPreviewFault } from './previewFaults';
import { loadSampleData } from './sample/loadSampleData';
import { createBrowserServices } from './standIns/browserServices';
import { browserViews } from './standIns/browserViews';

async function createPreviewServices(): Promise<PlatformServices> {
  const startTime = performance.now();
  const query = new URLSearchParams(location.search);
  const services = await createBrowserServices(query.get('database'));
  if (query.get('fixture') === 'sample') await loadSampleData(services);
  // The benchmark leaves this out of the startup time.
  performance.measure('load-stand-ins', { start: startTime });
  return injectPreviewFault(services, query.get('injectFault'));
}

const servicesPromise = createPreviewServices();

function PreviewApp(): ReactElement {
  return <AppRoot services={use(servicesPromise)} views={browserViews} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
