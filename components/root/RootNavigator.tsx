import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePalette } from '@/context/theme';
import { useBackgroundTasks } from '@/hooks/root/useBackgroundTasks';
import { useHomeScreenShortcuts } from '@/hooks/root/useHomeScreenShortcuts';
import { useOnboardingStore } from '@/store/onboardingStore';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const isOnboarded = useOnboardingStore((state) => state.isDone);
  useBackgroundTasks();
  useHomeScreenShortcuts(isOnboarded);

  // Every route is a card. iOS could not present the dialogs below over a native modal screen.
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="(stack)/onboarding" />
        </Stack.Protected>
        {/* iOS swipes back from anywhere on the screen, which would interrupt a stroke. */}
        <Stack.Screen name="(stack)/signature" options={{ gestureEnabled: false }} />
      </Stack>
      <DialogHost />
      <ToastHost />
    </>
  );
}
