import '@/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';
import { routeContext } from './routeContext';

/** What each entry point renders, with its own services and views. */
export function AppRoot(props: AppProvidersProps): ReactElement {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
