import { createRequiredTextSchema } from '@ghatline/domain/common/schemas';
import { MAX_WAYPOINT_LABEL_LENGTH } from '@ghatline/domain/maps/routeSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';

const renameSchema = z.object({
  label: createRequiredTextSchema(MAX_WAYPOINT_LABEL_LENGTH, 'Enter a name'),
});

interface RenameWaypointSheetProps {
  label: string;
  onRename: (label: string) => void;
  onClose: () => void;
}

export function RenameWaypointSheet({
  label,
  onRename,
  onClose,
}: RenameWaypointSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { label },
  });

  function submitName(): void {
    void handleSubmit((values) => {
      onRename(values.label);
      onClose();
    })();
  }

  return (
    <FormSheet
      isOpen
      title="Rename"
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="label"
        label="Name"
        hint="Use what riders will look for, such as a gate or a fuel station."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}
