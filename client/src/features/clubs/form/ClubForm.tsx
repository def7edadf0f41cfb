import { CLUB_PRIVACY_LABELS } from '@ghatline/domain/clubs/format';
import type { Club } from '@ghatline/domain/clubs/schemas';
import type { User } from '@ghatline/domain/profile/schemas';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { Screen } from '../../../components/layout/Screen';
import { useGoBack } from '../../../components/layout/useGoBack';
import { SectionHeader } from '../../../components/SectionHeader';
import { DiscardGuard } from '../../../components/sheets/DiscardGuard';
import { generateUuid } from '../../../platform/generateUuid';
import { useCurrentUser } from '../../../session/sessionStore';
import { clubFormSchema, type ClubFormValues, saveClub } from '../core/clubForm';
import { ClubCityField } from './ClubCityField';
import { EmblemField } from './EmblemField';
import { JoinQuestionFields } from './JoinQuestionFields';

const PRIVACY_OPTIONS = [
  {
    value: 'approval',
    label: CLUB_PRIVACY_LABELS.approval,
    description: 'An admin approves each rider',
    icon: Lock,
  },
  {
    value: 'open',
    label: CLUB_PRIVACY_LABELS.open,
    description: 'Any rider can join at once',
    icon: LockOpen,
  },
] as const;

function getDefaultValues({ city, cityLat, cityLng }: User, club?: Club): Partial<ClubFormValues> {
  return {
    name: club?.name ?? '',
    city: club?.city ?? (cityLat === null ? '' : city),
    lat: club?.lat ?? cityLat ?? undefined,
    lng: club?.lng ?? cityLng ?? undefined,
    description: club?.description ?? '',
    privacy: club?.privacy ?? 'approval',
    rules: club?.rules ?? '',
    joinQuestions: club?.joinQuestions ?? [],
    emblem: club?.emblemUrl ? { uri: club.emblemUrl } : null,
  };
}

/** The screen that creates a club, or edits `club`. */
export function ClubForm({ club }: { club?: Club }): ReactNode {
  // Kept from the first render: a field counts as changed against the value that the form showed.
  const [savedClub] = useState(club);
  const [clubId] = useState(() => club?.id ?? generateUuid());
  const fallbackHref = club ? `/club/${clubId}` : '/clubs';
  const goBack = useGoBack(fallbackHref);
  const { form, submitForm, isSaving } = useApiForm({
    schema: clubFormSchema,
    defaultValues: getDefaultValues(useCurrentUser(), savedClub),
    save: (values, apiClient) => saveClub(apiClient, clubId, values, savedClub),
    successText: club ? 'Club saved' : 'Club created',
    onSuccess: club ? goBack : () => router.replace(`/club/${clubId}?sheet=invite`),
  });
  const { control } = form;

  return (
    <Screen
      title={club ? 'Edit club' : 'Create club'}
      navigation="close"
      fallbackHref={fallbackHref}
      footer={
        <Button label={club ? 'Save' : 'Create club'} isLoading={isSaving} onPress={submitForm} />
      }
    >
      <EmblemField clubId={clubId} control={control} />
      <FormTextField
        control={control}
        name="name"
        label="Club name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!club}
      />
      <ClubCityField form={form} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Where, when and how you ride"
        multiline
      />
      <SectionHeader title="Who can join" />
      <Card padding="rows">
        <Controller
          control={control}
          name="privacy"
          render={({ field }) => (
            <RadioGroup
              label="Who can join"
              options={PRIVACY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <SectionHeader title="For new riders" detail="Optional" />
      <FormTextField
        control={control}
        name="rules"
        label="Club rules"
        placeholder="One rule on each line"
        multiline
      />
      <JoinQuestionFields form={form} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaving} />
    </Screen>
  );
}
