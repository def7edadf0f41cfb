import { formatClubFacts } from '@ghatline/domain/clubs/format';
import type { ClubSummary } from '@ghatline/domain/clubs/schemas';
import { formatCount, formatKilometres } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Emblem } from '../../../components/Emblem';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { MembershipPill } from './MembershipPill';

/** Within this distance a club is taken to be in the rider's own city, which its row omits. */
const SAME_CITY_KM = 25;

export function ClubRow({ club }: { club: ClubSummary }): ReactNode {
  const { id, name, distanceKm } = club;
  const isLocal = distanceKm !== null && distanceKm <= SAME_CITY_KM;
  return (
    <ListRow
      title={name}
      titleAccessory={<MembershipPill membership={club.membership} />}
      subtitle={
        isLocal
          ? formatClubFacts(club)
          : `${club.city} · ${formatCount(club.memberCount, 'member')}`
      }
      leading={<Emblem id={id} name={name} photoUrl={club.emblemUrl} />}
      trailing={
        distanceKm !== null && (
          <IconText icon={MapPin} className="!gap-1">
            {distanceKm < 1 ? '< 1 km' : formatKilometres(distanceKm)}
          </IconText>
        )
      }
      onPress={() => router.push(`/club/${id}`)}
    />
  );
}
