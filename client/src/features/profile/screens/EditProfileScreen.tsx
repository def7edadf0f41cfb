import { formatPhone } from '@ghatline/domain/auth/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { showToast } from '../../../components/feedback/toastStore';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import { ListRow } from '../../../components/ListRow';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { useCurrentUser } from '../../../session/sessionStore';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen(): ReactNode {
  const { phone } = useCurrentUser();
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
      <Card padding="rows" className="mt-1">
        <ListRow
          icon={Smartphone}
          title={formatPhone(phone)}
          subtitle="You sign in with this number. No rider sees it unless you choose to show it."
        />
      </Card>
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaving} />
    </Screen>
  );
}
