import { declineReasonSchema } from '@ghatline/domain/clubs/membership';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { isTransientError } from '../../../api/queryClient';
import { useApiForm } from '../../../api/useApiForm';
import { showRequestError } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';

const declineFormSchema = z.object({ reason: declineReasonSchema });

interface DeclineSheetProps {
  /** Completes the title: "Aditya" or "3 riders". */
  requesters: string;
  declineRequests: (reason: string, apiClient: ApiClient) => Promise<unknown>;
  onClose: () => void;
}

export function DeclineSheet({
  requesters,
  declineRequests,
  onClose,
}: DeclineSheetProps): ReactNode {
  const { form, submit, isSaving } = useApiForm({
    schema: declineFormSchema,
    defaultValues: { reason: '' },
    save: ({ reason }, apiClient) => declineRequests(reason, apiClient),
    onSuccess: onClose,
    onError(error) {
      showRequestError(error);
      if (!isTransientError(error)) onClose();
    },
  });
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      hasChanges={form.formState.isDirty}
      title={`Decline ${requesters}?`}
      subtitle="They can ask again later."
      footer={<Button label="Decline" variant="danger" isLoading={isSaving} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="They see what you write here."
        multiline
      />
    </FormSheet>
  );
}
