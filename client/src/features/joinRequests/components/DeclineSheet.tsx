import { declineReasonSchema } from '@ghatline/domain/clubs/membership';
import type { ApiClient } from '@ghatline/domain/contract/apiClient';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { isTransientError } from '../../../api/errorPredicates';
import { useApiForm } from '../../../api/useApiForm';
import { showRequestError } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';

const declineFormSchema = z.object({ reason: declineReasonSchema, ban: z.boolean().optional() });

interface DeclineSheetProps {
  /** Completes the title: "Aditya" or "3 riders". */
  requesters: string;
  canBan: boolean;
  declineRequests: (
    values: z.infer<typeof declineFormSchema>,
    apiClient: ApiClient,
  ) => Promise<unknown>;
  onClose: () => void;
}

export function DeclineSheet({
  requesters: initialRequesters,
  canBan,
  declineRequests,
  onClose,
}: DeclineSheetProps): ReactNode {
  // Kept from the first render, since another admin's decision removes the request from the list.
  const [requesters] = useState(initialRequesters);
  const { form, submitForm, isSaving } = useApiForm({
    schema: declineFormSchema,
    defaultValues: { reason: '' },
    save: declineRequests,
    onSuccess: onClose,
    onError(error) {
      showRequestError(error);
      if (!isTransientError(error)) onClose();
    },
  });
  const ban = useWatch({ control: form.control, name: 'ban' });
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      hasChanges={form.formState.isDirty}
      title={`Decline ${requesters}?`}
      subtitle={ban ? 'They can’t ask again.' : 'They can ask again later.'}
      footer={
        <Button
          label={ban ? 'Decline and ban' : 'Decline'}
          variant="danger"
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="They see what you write here."
        multiline
      />
      {canBan && (
        <FormSwitchRow control={form.control} name="ban" title={`Also ban ${requesters}`} />
      )}
    </FormSheet>
  );
}
