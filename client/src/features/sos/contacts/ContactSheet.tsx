import { formatPhone } from '@ghatline/domain/auth/phone';
import { type EmergencyContact, emergencyContactInputSchema } from '@ghatline/domain/sos/contacts';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../api/useApiForm';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { DestructiveRow } from '../../../components/sheets/DestructiveRow';
import { FormSheet } from '../../../components/sheets/FormSheet';

interface ContactSheetProps {
  /** Without it, the sheet adds a contact. */
  contact?: EmergencyContact;
  onClose: () => void;
}

function DeleteContactRow({ contact, onClose }: Required<ContactSheetProps>): ReactNode {
  const deletion = useApiMutation('deleteEmergencyContact', {
    successText: 'Contact deleted',
    onSuccess: onClose,
  });
  return (
    <DestructiveRow
      row={{ title: 'Delete contact', icon: Trash }}
      title={`Delete ${contact.name}?`}
      message="They will no longer get an SMS when you send an SOS."
      confirmLabel="Delete"
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate({ contactId: contact.id })}
    />
  );
}

/** Open while it is mounted, so that each opening starts from the saved contact. */
export function ContactSheet({ contact, onClose }: ContactSheetProps): ReactNode {
  const { form, submitForm, isSaving } = useApiForm({
    schema: emergencyContactInputSchema,
    defaultValues: { name: contact?.name ?? '', phone: contact ? formatPhone(contact.phone) : '' },
    save: (values, apiClient) =>
      contact
        ? apiClient.updateEmergencyContact({ contactId: contact.id, ...values })
        : apiClient.addEmergencyContact(values),
    successText: 'Contact saved',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      isOpen
      title={contact ? 'Edit contact' : 'Add a contact'}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save contact" isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Mobile number"
        hint="They don’t need the app."
        inputMode="tel"
        onSubmitEditing={submitForm}
      />
      {contact && <DeleteContactRow contact={contact} onClose={onClose} />}
    </FormSheet>
  );
}
