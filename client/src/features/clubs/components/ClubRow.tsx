import { CLUB_PRIVACY_LABELS } from '@ghatline/domain/clubs/format';
import { isActiveOrPending } from '@ghatline/domain/clubs/policy';
import type { ClubSummary } from '@ghatline/domain/clubs/schemas';
import { formatCount, formatKilometres } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Emblem } from '../../../components/Emblem';
import { IconText } from '../../../components/IconText';
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { MembershipPill } from './MembershipPill';

/** Within this distance a club is taken to be in the rider's own city, which its row omits. */
const SAME_CITY_KM = 25;

export function ClubRow({ club }: { club: ClubSummary }): ReactNode {
  const { id, name, distanceKm } = club;
  const isLocal = distanceKm !== null && distanceKm <= SAME_CITY_KM;
  const distanceText =
    distanceKm !== null && (distanceKm < 1 ? '< 1 km' : formatKilometres(distanceKm));
  // A narrow screen has no room for a column of distances, so they replace the privacy label.
  const isNarrow = useIsNarrowScreen();

  function renderTrailing(): ReactNode {
    if (isActiveOrPending(club.membership)) return <MembershipPill membership={club.membership} />;
    if (isNarrow || !distanceText) return null;
    return (
      <IconText icon={MapPin} className="!gap-1">
        {distanceText}
      </IconText>
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={joinFacts([
        !isLocal && club.city,
        formatCount(club.memberCount, 'member'),
        isLocal && !isNarrow && CLUB_PRIVACY_LABELS[club.privacy],
        isNarrow && distanceText,
      ])}
      leading={<Emblem id={id} name={name} photoUrl={club.emblemUrl} />}
      trailing={renderTrailing()}
      hasChevron={false}
      onPress={() => router.push(`/club/${id}`)}
    />
  );
}
