import { NATIONAL_HIGHWAY_HELPLINE } from '@ghatline/domain/roadside/schemas';
import Headset from 'lucide-react-native/icons/headset';
import Phone from 'lucide-react-native/icons/phone';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/ListRow';
import { callNumber } from '../../../platform/callNumber';
import { useRouteClub } from '../../clubs/hooks/useRouteClub';
import { RequestList } from '../components/RequestList';
import { RequestSheet } from '../components/RequestSheet';

/** The operator changes a status in SQL, which publishes no event. */
const STATUS_POLL_INTERVAL_MS = 5000;

function HelplineCard({ helpline }: { helpline: string }): ReactNode {
  return (
    <Card padding="rows" className="gap-1 pb-4 pt-1.5">
      <ListRow
        leading={<IconTile icon={Headset} tone="blue" />}
        title={
          helpline === NATIONAL_HIGHWAY_HELPLINE
            ? 'National highway helpline'
            : 'Your club’s helpline'
        }
        subtitle="A call works without internet"
      />
      <Button
        label={`Call ${helpline}`}
        icon={Phone}
        variant="tonal"
        onPress={() => callNumber(helpline)}
      />
    </Card>
  );
}

export function RoadsideScreen(): ReactNode {
  const { clubId, clubQuery } = useRouteClub();
  const requestsQuery = useApiQuery(
    'listRoadsideRequests',
    { clubId },
    {
      refetchInterval: ({ state }) => Boolean(state.data?.items.length) && STATUS_POLL_INTERVAL_MS,
    },
  );
  const [isRequesting, setIsRequesting] = useState(false);
  return (
    <Screen
      title="Roadside assistance"
      subtitle={clubQuery.data?.name}
      fallbackHref={`/club/${clubId}`}
      onRefresh={requestsQuery.refetch}
      footer={
        requestsQuery.data && (
          <Button label="Request help" icon={Wrench} onPress={() => setIsRequesting(true)} />
        )
      }
    >
      {/* Also while loading, since a request on a weak signal can last until its timeout. */}
      {!requestsQuery.data && <HelplineCard helpline={NATIONAL_HIGHWAY_HELPLINE} />}
      <QueryView
        query={requestsQuery}
        skeleton={
          <>
            <Skeleton className="mt-2 h-4 w-1/3" />
            <CardListSkeleton />
          </>
        }
      >
        {({ helpline, items }) => (
          <>
            <HelplineCard helpline={helpline} />
            <RequestList
              title="Your requests"
              requests={items.filter(({ status }) => status !== 'closed')}
            />
            <RequestList
              title="Earlier"
              requests={items.filter(({ status }) => status === 'closed')}
            />
            {items.length === 0 && (
              <EmptyState
                icon={Wrench}
                title="Stuck on the road?"
                message="Request help with a puncture, a breakdown, fuel or an accident, and follow it here."
              />
            )}
          </>
        )}
      </QueryView>
      {isRequesting && <RequestSheet clubId={clubId} onClose={() => setIsRequesting(false)} />}
    </Screen>
  );
}
