import type { AuditEntry } from '@ghatline/domain/clubs/auditLog';
import { toIndiaTime } from '@ghatline/domain/common/time';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { PagedList } from '../../../components/feedback/PagedList';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { Text } from '../../../components/Text';
import { AUDIT_ICONS } from '../components/auditIcons';
import { describeAuditAction } from '../core/auditTexts';
import { useRouteClub } from '../hooks/useRouteClub';

function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  return (
    <View accessible className="flex-row gap-3 py-3">
      <IconTile {...AUDIT_ICONS[entry.action]} />
      <View className="flex-1 gap-0.5">
        <Text variant="small">
          <Text variant="smallLabel">{entry.actorName}</Text> {describeAuditAction(entry)}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
          {toIndiaTime(entry.createdAt).format('D MMM YYYY, h:mm a')}
        </Text>
      </View>
    </View>
  );
}

export function AuditLogScreen(): ReactNode {
  const { clubId, clubQuery } = useRouteClub();
  const query = useApiInfiniteQuery('listAuditEntries', { clubId });
  return (
    <Screen
      title="Audit log"
      subtitle={clubQuery.data?.name}
      fallbackHref={`/club/${clubId}`}
      body="fixed"
    >
      <PagedList
        query={query}
        getKey={({ id }) => String(id)}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        skeleton={<ListSkeleton leading="tile" />}
        empty={
          <EmptyState
            icon={ScrollText}
            title="Nothing has changed yet"
            message="Approvals, role changes and edits appear here."
          />
        }
      />
    </Screen>
  );
}
