import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useAction } from '@/hooks/useAction';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { commonMessages } from '@/i18n/messages/common';
import { partyMessages } from '@/i18n/messages/party';
import { updateProfile } from '@/operations/profile';
import { askToDiscard } from '@/store/dialogStore';
import { finishOnboarding } from '@/store/onboardingStore';

import { ProfileFields } from './ProfileFields';

export function OnboardingScreen(): ReactElement {
  const services = useServices();
  const messages = useMessages(partyMessages);
  const common = useMessages(commonMessages);
  const form = useProfileForm();
  const { isDirty } = form.formState;
  const submitForm = useFormSubmit(form, (values) => {
    updateProfile(services, values);
    finishOnboarding(services);
  });

  const skipOnboarding = useAction(async () => {
    if (isDirty && !(await askToDiscard(common))) return;
    finishOnboarding(services);
  });

  const footer = (
    <>
      <Button label={common.continue} onPress={submitForm} />
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="lock-closed-outline" size={14} color="textMuted" />
        <Caption className="shrink">{messages.privacyNote}</Caption>
      </View>
    </>
  );

  return (
    <Screen>
      <View className="flex-row flex-wrap justify-between">
        <Button variant="link" label={messages.restoreBackup} onPress={() => router.navigate('/restore')} />
        <Button variant="link" label={messages.skip} onPress={skipOnboarding.run} />
      </View>
      <FormProvider {...form}>
        <ScreenBody footer={footer}>
          <View className="gap-1">
            <Text role="heading" size="tabTitle" weight="bold">
              {messages.onboardingTitle}
            </Text>
            <Text color="textMuted">{messages.onboardingHint}</Text>
          </View>
          <ProfileFields />
        </ScreenBody>
      </FormProvider>
    </Screen>
  );
}
