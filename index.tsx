import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/components/root/AppRoot';
import { phoneServices } from '@/platform/phoneServices';
import { phoneViews } from '@/platform/phoneViews';

// AppRoot hides the splash screen once the database and the fonts are ready.
preventAutoHideAsync().catch(phoneServices.logError);

registerRootComponent(() => <AppRoot services={phoneServices} views={phoneViews} />);
