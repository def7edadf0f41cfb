import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatCount } from '@ghatline/domain/common/format';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClubCover } from '../../../components/art/ClubCover';
import { IconButton } from '../../../components/IconButton';
import { FloatingHeader } from '../../../components/layout/FloatingHeader';
import { ScreenHeader, type ScreenHeaderProps } from '../../../components/layout/ScreenHeader';
import type { ClubSheetName } from '../sheets/clubSheetProps';

export interface ClubHeaderProps {
  club: Club;
  onOpenSheet: (name: ClubSheetName) => void;
}

function HeaderActions({
  club,
  onOpenSheet,
  isFloating = false,
}: ClubHeaderProps & { isFloating?: boolean }): ReactNode {
  if (!hasClubPermission(club.membership, 'shareInvite')) return null;
  const appearance = isFloating
    ? ({ variant: 'round' } as const)
    : ({ color: 'white', className: '-mr-2' } as const);
  return (
    <>
      <IconButton
        icon={UserPlus}
        label="Invite riders"
        {...appearance}
        onPress={() => onOpenSheet('invite')}
      />
      <IconButton
        icon={EllipsisVertical}
        label="Club options"
        {...appearance}
        onPress={() => onOpenSheet('options')}
      />
    </>
  );
}

export function FloatingClubHeader(props: ClubHeaderProps): ReactNode {
  return <FloatingHeader fallbackHref="/clubs" actions={<HeaderActions {...props} isFloating />} />;
}

/** A screen header over the darkened cover of `clubId`. */
export function CoverHeader({
  clubId,
  ...headerProps
}: ScreenHeaderProps & { clubId: string }): ReactNode {
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <ClubCover clubId={clubId} hasSun={false} />
      <View className="absolute inset-0 bg-ink opacity-60" />
      <ScreenHeader {...headerProps} color="white" fallbackHref="/clubs" />
    </View>
  );
}

export function CompactClubHeader(props: ClubHeaderProps): ReactNode {
  const { id, name, memberCount } = props.club;
  return (
    <CoverHeader
      clubId={id}
      title={name}
      subtitle={formatCount(memberCount, 'member')}
      actions={<HeaderActions {...props} />}
    />
  );
}
