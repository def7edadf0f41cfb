import { parseInviteCode } from '@ghatline/domain/invites/inviteCode';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { describeError } from '../../../api/describeError';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/sheets/Sheet';

const codeFormSchema = z.object({
  code: z
    .string()
    .transform(parseInviteCode)
    .pipe(z.string('Enter the 8-character code, or paste the whole invitation')),
});

interface JoinByCodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function JoinByCodeSheet({ isOpen, onClose }: JoinByCodeSheetProps): ReactNode {
  const { form, submitForm, isSaving } = useApiForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    save: (values, apiClient) => apiClient.previewInvite(values),
    onSuccess({ code }) {
      form.reset({ code: '' });
      onClose();
      router.push(`/invite/${code}`);
    },
    onError(error) {
      form.setError('code', { message: describeError(error) });
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Join by code"
      subtitle="For a club or a ride"
      footer={<Button label="Continue" isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        hint="You can paste the link or the whole message."
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
