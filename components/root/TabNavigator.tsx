import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMessages } from '@/context/locale';
import { commonMessages } from '@/i18n/messages/common';
import { SHADOWS } from '@/theme/colors';

import { TabButton } from './TabButton';

const TABS = [
  {
    routeName: 'index',
    messageKey: 'documents',
    icon: 'document-text-outline',
    selectedIcon: 'document-text',
  },
  { routeName: 'clients', messageKey: 'clients', icon: 'people-outline', selectedIcon: 'people' },
  { routeName: 'summary', messageKey: 'summary', icon: 'bar-chart-outline', selectedIcon: 'bar-chart' },
  { routeName: 'settings', messageKey: 'settings', icon: 'settings-outline', selectedIcon: 'settings' },
] as const;

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <View
      className="absolute bottom-0 w-full max-w-column self-center px-2.5"
      style={{ paddingBottom: insets.bottom + 8 }}
    >
      {/* Hides the rows that would otherwise show below the bar. */}
      <View className="absolute inset-x-0 bottom-0 top-8 bg-background" />
      <View
        role="tablist"
        className="flex-row rounded-sheet bg-surfaceMuted"
        style={{ boxShadow: SHADOWS.floating }}
      >
        {TABS.map(({ routeName, messageKey, icon, selectedIcon }, index) => (
          <TabButton
            key={routeName}
            label={messages.tabs[messageKey]}
            icon={index === state.index ? selectedIcon : icon}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  );
}
