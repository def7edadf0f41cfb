import type { ClubMember } from '@ghatline/domain/clubs/membership';
import { formatMonth, formatNumber } from '@ghatline/domain/common/format';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { getServerTimeMs } from '../../../api/serverClock';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { StatRow } from '../../../components/StatRow';
import { JoinAnswers } from '../../joinRequests/components/JoinAnswers';
import { formatLastRide } from '../core/clubTexts';

export function MemberFacts({ member }: { member: ClubMember }): ReactNode {
  const { bikes, joinedAt, completedRideCount: rideCount, lastRideAt, answers = [] } = member;
  const stats = [
    { label: 'Joined', value: joinedAt ? formatMonth(joinedAt) : '' },
    { label: rideCount === 1 ? 'Club ride' : 'Club rides', value: formatNumber(rideCount) },
    { label: 'Last ride', value: lastRideAt ? formatLastRide(lastRideAt, getServerTimeMs()) : '' },
  ];
  return (
    <>
      <Card padding="none" className="!bg-background py-3">
        <MaxFontScaleContext value={1.1}>
          <StatRow stats={stats.filter(({ value }) => value !== '')} />
        </MaxFontScaleContext>
      </Card>
      {bikes.length > 0 && (
        <IconText icon={Motorbike} color="foreground" iconColor="muted">
          {bikes.join(', ')}
        </IconText>
      )}
      <JoinAnswers answers={answers} />
    </>
  );
}
