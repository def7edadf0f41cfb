import { formatPhone } from '@ghatline/domain/auth/phone';
import { type ClubMember, type ClubRole, clubRoleSchema } from '@ghatline/domain/clubs/membership';
import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import { CLUB_ROLE_TEXTS } from '@ghatline/domain/clubs/roles';
import { getFirstName } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/DividedList';
import { RadioGroup } from '../../../components/forms/RadioGroup';
import { ListRow } from '../../../components/ListRow';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { Sheet } from '../../../components/sheets/Sheet';
import { callNumber } from '../../../platform/callNumber';
import { useCurrentUser } from '../../../session/sessionStore';
import type { ClubSheetProps } from '../sheets/clubSheetProps';
import { MemberFacts } from './MemberFacts';
import { RemoveMemberRow } from './RemoveMemberRow';

const ROLE_ICONS = { admin: ShieldCheck, lead: Flag, member: UserRound };

/** A member's details. An admin also changes their role or removes them here. */
export function MemberSheet({
  club,
  member,
  onClose,
}: ClubSheetProps & { member: ClubMember }): ReactNode {
  const { userId, name, phone } = member;
  const [chosenRole, setChosenRole] = useState<ClubRole>();
  const role = chosenRole ?? member.role;
  const isCurrentUser = userId === useCurrentUser().id;
  const canManage = hasClubPermission(club.membership, 'manageMembers');
  const firstName = getFirstName(name);
  const { nounPhrase } = CLUB_ROLE_TEXTS[role];
  const roleChange = useApiMutation('changeMemberRole', {
    successText: `${isCurrentUser ? 'You’re' : `${firstName} is`} now ${nounPhrase}`,
    onSuccess: onClose,
  });

  function openProfile(): void {
    onClose();
    router.push(`/rider/${userId}`);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={name}
      subtitle={member.city}
      leading={<RiderAvatar rider={member} size={48} />}
      footer={
        canManage &&
        role !== member.role && (
          <Button
            label={`Make ${isCurrentUser ? 'me' : firstName} ${nounPhrase}`}
            isLoading={roleChange.isPending}
            onPress={() => roleChange.mutate({ clubId: club.id, userId, role })}
          />
        )
      }
    >
      <MemberFacts member={member} />
      <View className="flex-row flex-wrap gap-3">
        {phone !== undefined && (
          <Button
            label={formatPhone(phone)}
            accessibilityLabel={`Call ${formatPhone(phone)}`}
            icon={Phone}
            variant="outline"
            size="medium"
            className="grow"
            onPress={() => callNumber(phone)}
          />
        )}
        <Button
          label="View profile"
          icon={CircleUserRound}
          variant="outline"
          size="medium"
          className="grow"
          onPress={openProfile}
        />
      </View>
      {canManage ? (
        <DividedList>
          <RadioGroup
            label="Role"
            value={role}
            onChange={setChosenRole}
            options={clubRoleSchema.options.map((value) => {
              const { label, description } = CLUB_ROLE_TEXTS[value];
              return {
                value,
                description,
                icon: ROLE_ICONS[value],
                label: value === member.role ? `${label} · current role` : label,
              };
            })}
          />
          {!isCurrentUser && (
            <RemoveMemberRow clubId={club.id} member={member} onRemoved={onClose} />
          )}
        </DividedList>
      ) : (
        <ListRow
          icon={ROLE_ICONS[member.role]}
          title={CLUB_ROLE_TEXTS[member.role].label}
          subtitle={CLUB_ROLE_TEXTS[member.role].description}
        />
      )}
    </Sheet>
  );
}
