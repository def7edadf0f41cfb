import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Emblem } from '../../../components/Emblem';
import { SelectField } from '../../../components/forms/SelectField';
import { IconTile } from '../../../components/IconTile';
import { useOwnClubs } from '../../clubs/hooks/useOwnClubs';
import { getClubChanges } from '../core/rideDraft';
import type { DraftSectionProps } from './useRideDraft';

const NO_CLUB_OPTION = {
  value: null,
  label: 'No club',
  description: 'Ride solo or with friends',
  leading: <IconTile icon={Motorbike} size={32} />,
};

const VISIBILITY_OPTIONS = [
  {
    value: 'private',
    label: 'Private',
    description: 'Only riders you give the code to',
    icon: Lock,
  },
  { value: 'club', label: 'Club only', description: 'Members see it and are told', icon: Users },
  { value: 'public', label: 'Public', description: 'Any rider can find it', icon: Globe },
] as const;

export function VisibilitySection({
  draft,
  errors,
  onChange,
  canChangeClub,
}: DraftSectionProps & { canChangeClub: boolean }): ReactNode {
  const clubOptions = (useOwnClubs().data?.items ?? [])
    .filter(
      ({ id, membership }) => id === draft.clubId || hasClubPermission(membership, 'leadRides'),
    )
    .map(({ id, name, emblemUrl }) => ({
      value: id,
      label: name,
      leading: <Emblem id={id} name={name} photoUrl={emblemUrl} size={32} />,
    }));
  const hasClub = draft.clubId !== null;
  const hasClubField = canChangeClub && (hasClub || clubOptions.length > 0);

  return (
    <View className="flex-row flex-wrap gap-2">
      {hasClubField && (
        <SelectField<string | null>
          label="Club"
          isCompact
          options={[...clubOptions, NO_CLUB_OPTION]}
          value={draft.clubId}
          error={errors.clubId}
          onChange={(clubId) => clubId !== draft.clubId && onChange(getClubChanges(draft, clubId))}
          className="grow basis-48"
        />
      )}
      <SelectField
        label="Who can join"
        isCompact={hasClubField}
        error={hasClubField ? undefined : errors.clubId}
        options={VISIBILITY_OPTIONS.filter(({ value }) => value !== 'club' || hasClub)}
        value={draft.visibility}
        onChange={(visibility) => onChange({ visibility })}
        className="grow basis-32"
      />
    </View>
  );
}
