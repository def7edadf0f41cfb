import { coordinateSchema } from '@ghatline/domain/common/geo';
import { roadsideIssueSchema } from '@ghatline/domain/roadside/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { type ApiForm, useApiForm } from '../../../api/useApiForm';
import { generateUuid } from '../../../platform/generateUuid';
import { usePorts } from '../../../ports/Ports';
import { useDescribePoint } from '../../places/hooks/useDescribePoint';

const requestFormSchema = z.object({
  issue: roadsideIssueSchema,
  place: z.object({ ...coordinateSchema.shape, label: z.string() }, 'Choose where you are'),
});

/** The place starts as the phone's position, if the app may read it. */
export function useRequestForm(
  clubId: string,
  onSuccess: () => void,
): ApiForm<z.infer<typeof requestFormSchema>> {
  const { locationProvider } = usePorts();
  const describePoint = useDescribePoint();
  const [id] = useState(generateUuid);
  const apiForm = useApiForm({
    schema: requestFormSchema,
    defaultValues: {},
    save: ({ issue, place: { lat, lng } }, apiClient) =>
      apiClient.createRoadsideRequest({ id, clubId, issue, lat, lng }),
    successText: 'Help requested',
    onSuccess,
  });

  const fillCurrentPlace = useEffectEvent(async () => {
    const position = await locationProvider.getCurrentPosition();
    const place = position && (await describePoint(position));
    const { getValues, setValue } = apiForm.form;
    if (place && !getValues('place')) setValue('place', place, { shouldValidate: true });
  });
  useEffect(() => void fillCurrentPlace(), []);
  return apiForm;
}
