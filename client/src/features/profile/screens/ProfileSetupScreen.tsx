import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Logo } from '../../../components/art/Logo';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { LocationConsentCard } from '../../location/components/LocationConsentCard';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen(): ReactNode {
  const { form, submitForm, isSaving } = useProfileForm();
  const { field: sharing } = useController({ control: form.control, name: 'locationSharing' });
  const signOut = useSignOut();
  return (
    <Screen
      header={
        <View className="flex-row items-center justify-between px-4 py-2">
          <Logo size={40} />
          <Button label="Sign out" variant="text" size="medium" onPress={signOut} />
        </View>
      }
      footer={<Button label="Continue" onPress={submitForm} isLoading={isSaving} />}
    >
      <View className="gap-5">
        <View className="gap-1">
          <Text role="heading" variant="display">
            Set up your profile
          </Text>
          <Text color="muted">This is how your club will know you.</Text>
        </View>
        <ProfileFields form={form} />
        <LocationConsentCard
          isSharing={sharing.value ?? false}
          onSharingChange={sharing.onChange}
        />
      </View>
    </Screen>
  );
}
