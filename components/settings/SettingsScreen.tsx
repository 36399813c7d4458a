import type { ReactElement } from 'react';

import { Caption } from '@/components/ui/Caption';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { TabHeader } from '@/components/ui/screens/TabHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { commonMessages } from '@/i18n/messages/common';
import { settingsMessages } from '@/i18n/messages/settings';

import { DataSettingsCard } from './DataSettingsCard';
import { DisplaySettingsCard } from './DisplaySettingsCard';
import { DocumentSettingsCard } from './DocumentSettingsCard';
import { PricingSettingsCard } from './PricingSettingsCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactElement {
  const { device } = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(settingsMessages);
  return (
    <Screen>
      <TabHeader title={common.tabs.settings} />
      <ScreenBody hasTabBar>
        <ProfileCard />
        <SectionTitle title={common.tabs.documents} />
        <DocumentSettingsCard />
        <SectionTitle title={messages.gettingPaid} />
        <PricingSettingsCard />
        <SectionTitle title={messages.yourData} />
        <DataSettingsCard />
        <SectionTitle title={messages.app} />
        <DisplaySettingsCard />
        <Caption className="pt-2 text-center">{messages.version(device.appVersion)}</Caption>
      </ScreenBody>
    </Screen>
  );
}
