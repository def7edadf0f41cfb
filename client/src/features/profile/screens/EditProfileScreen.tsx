import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/feedback/toastStore';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen(): ReactNode {
  const goBack = useGoBack('/profile');
  const { form, submitForm, isSaving } = useProfileForm(() => {
    showToast('Profile saved');
    goBack();
  });
  return (
    <Screen
      title="Edit profile"
      navigation="close"
      fallbackHref="/profile"
      footer={<Button label="Save" onPress={submitForm} isLoading={isSaving} />}
    >
      <ProfileFields form={form} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaving} />
    </Screen>
  );
}
