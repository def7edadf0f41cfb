import { announcementTextSchema } from '@ghatline/domain/clubs/schemas';
import { formatCount } from '@ghatline/domain/common/format';
import Pin from 'lucide-react-native/icons/pin';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { generateUuid } from '../../../platform/generateUuid';
import type { ClubSheetProps } from '../sheets/clubSheetProps';

const announcementFormSchema = z.object({ text: announcementTextSchema, pinned: z.boolean() });

export function NewAnnouncementSheet({ club, onClose }: ClubSheetProps): ReactNode {
  const [id] = useState(generateUuid);
  const { form, submitForm, isSaving } = useApiForm({
    schema: announcementFormSchema,
    defaultValues: { text: '', pinned: false },
    save: (values, apiClient) => apiClient.createAnnouncement({ clubId: club.id, id, ...values }),
    successText: 'Announcement posted',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      hasChanges={form.formState.isDirty}
      title="New announcement"
      subtitle={`To ${formatCount(club.memberCount, 'member')}`}
      footer={<Button label="Post" isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="text" label="Message" multiline autoFocus />
      <FormSwitchRow
        control={form.control}
        name="pinned"
        icon={Pin}
        title="Pin to the club’s page"
        subtitle={club.pinnedAnnouncement ? 'It replaces the pinned one' : undefined}
      />
    </FormSheet>
  );
}
