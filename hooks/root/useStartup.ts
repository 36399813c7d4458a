import { useEffect, useState } from 'react';

import { openServices } from '@/operations/appData';
import { isOnboardingDone } from '@/operations/profile';
import type { PlatformServices, Services } from '@/operations/services';
import { useOnboardingStore } from '@/store/onboardingStore';

type Startup = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; services: Services };

export function useStartup(platformServices: PlatformServices): {
  startup: Startup;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void startApp(platformServices).then(setStartup);
  }, [isLoading, platformServices]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}

async function startApp(platformServices: PlatformServices): Promise<Startup> {
  try {
    const services = await openServices(platformServices);
    useOnboardingStore.setState({ isDone: await isOnboardingDone(services) });
    return { status: 'ready', services };
  } catch (error) {
    platformServices.logError(error);
    return { status: 'failed' };
  }
}
