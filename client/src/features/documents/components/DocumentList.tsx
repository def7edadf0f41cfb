import { formatDayAndTime, formatTime } from '@ghatline/domain/common/format';
import { countCalendarDays } from '@ghatline/domain/common/time';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { showRequestError } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { useIsOnline } from '../../../components/feedback/useIsOnline';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { useServerTime } from '../../../hooks/useServerTime';
import { isReconnectError } from '../core/isReconnectError';
import { ConnectLockerButton } from './ConnectLockerButton';
import { DocumentCard } from './DocumentCard';
import { DocumentsSkeleton } from './DocumentsSkeleton';

function formatUpdateTime(fetchedAt: string, nowMs: number): string {
  const isToday = countCalendarDays(fetchedAt, nowMs) === 0;
  return isToday
    ? `Updated at ${joinFacts([formatTime(fetchedAt)])}`
    : `Updated ${formatDayAndTime(fetchedAt)}`;
}

export function DocumentList(): ReactNode {
  const query = useApiQuery('listDocuments', {});
  const nowMs = useServerTime();
  const isOnline = useIsOnline();
  if (isReconnectError(query.error)) {
    return (
      <EmptyState
        icon={ShieldAlert}
        tone="amber"
        title="Locker connection expired"
        message="DigiLocker needs your permission again. Your documents are safe there."
      >
        <ConnectLockerButton label="Reconnect" />
      </EmptyState>
    );
  }
  return (
    <QueryView query={query} skeleton={<DocumentsSkeleton />}>
      {({ items, fetchedAt }) => (
        <>
          <Card padding="rows">
            <MaxFontScaleContext value={1.4}>
              <ListRow
                leading={<IconTile icon={ShieldCheck} tone="green" />}
                title="Locker connected"
                subtitle={isOnline ? formatUpdateTime(fetchedAt, nowMs) : 'Viewing needs a signal'}
                action={
                  <IconButton
                    icon={RefreshCw}
                    label="Refresh documents"
                    color="muted"
                    className="-mr-2"
                    isDisabled={query.isFetching}
                    onPress={() =>
                      void query.refetch({ throwOnError: true }).catch(showRequestError)
                    }
                  />
                }
              />
            </MaxFontScaleContext>
          </Card>
          {items.map((document) => (
            <DocumentCard key={document.id} document={document} />
          ))}
          {items.length > 0 ? (
            <IconText icon={Lock}>
              Each one asks for your fingerprint or PIN before it opens. Your documents stay in your
              locker.
            </IconText>
          ) : (
            <EmptyState
              icon={IdCard}
              title="No riding documents yet"
              message="Add your licence, registration or bike insurance in DigiLocker, then refresh."
            />
          )}
        </>
      )}
    </QueryView>
  );
}
